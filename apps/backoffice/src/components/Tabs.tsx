interface TabsProps<Choice extends string> {
  labels: Record<Choice, string>;
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

export function Tabs<Choice extends string>({ labels, chosen, onChoose }: TabsProps<Choice>) {
  return (
    <div className="tabs">
      {(Object.keys(labels) as Choice[]).map((choice) => (
        <button key={choice} aria-pressed={choice === chosen} onClick={() => onChoose(choice)}>
          {labels[choice]}
        </button>
      ))}
    </div>
  );
}
