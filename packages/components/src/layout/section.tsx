import type { ReactNode } from "react";
import { Words } from "../text/words.tsx";
import { Column, Row } from "./flow.tsx";

type SectionProps = { title: string; aside?: ReactNode; children?: ReactNode };

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <Column gap={8}>
      <Row spread>
        <Words role="heading" variant="overline" tone="secondary">
          {title}
        </Words>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
