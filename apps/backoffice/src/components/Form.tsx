import { useMutation } from '@tanstack/react-query';
import { useId, useState, type InputHTMLAttributes, type ReactNode } from 'react';
import { ErrorText } from './ErrorText';

interface FormProps extends Pick<
  InputHTMLAttributes<HTMLElement>,
  'autoComplete' | 'autoFocus' | 'inputMode'
> {
  label: string;
  initialText?: string;
  multiline?: boolean;
  onSubmit: (text: string) => Promise<unknown>;
  /** Its buttons. */
  children: (busy: boolean) => ReactNode;
}

/** Every form here asks for one text. A refusal appears under it, and the text stays. */
export function Form({
  label,
  initialText = '',
  multiline,
  onSubmit,
  children,
  ...hints
}: FormProps) {
  const id = useId();
  const [text, setText] = useState(initialText);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: () => onSubmit(text) });
  const Box = multiline ? 'textarea' : 'input';
  return (
    <form
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        mutate();
      }}
    >
      <div className="field">
        <label className="label" htmlFor={id}>
          {label}
        </label>
        <Box
          {...hints}
          {...(multiline ? { rows: 3 } : { autoCapitalize: 'none', spellCheck: false })}
          id={id}
          value={text}
          aria-invalid={error !== null}
          aria-describedby={error ? `${id}-error` : undefined}
          onChange={({ target }) => {
            setText(target.value);
            if (error) reset();
          }}
        />
        <ErrorText id={`${id}-error`} error={error} />
      </div>
      {children(isPending)}
    </form>
  );
}
