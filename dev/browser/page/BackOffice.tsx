import { TEST_OPERATOR } from '../../samples/operator';

export function BackOffice() {
  return (
    <section>
      <h2>Operator</h2>
      <ul>
        <li>
          <a href="/api/backoffice" target="_blank">
            Back office
          </a>
          <code>{TEST_OPERATOR}</code>
        </li>
      </ul>
    </section>
  );
}
