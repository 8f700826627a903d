import type { ReactNode } from 'react';

interface PageHeadingProps {
  title: string;
  subtitle: ReactNode;
  /** Tabs or a button, at the end. */
  children?: ReactNode;
}

export function PageHeading({ title, subtitle, children }: PageHeadingProps) {
  return (
    <div className="heading">
      <hgroup>
        <h1>
          <bdi>{title}</bdi>
        </h1>
        <p className="quiet">{subtitle}</p>
      </hgroup>
      {children}
    </div>
  );
}
