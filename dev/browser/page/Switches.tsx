import { TEST_LOGINS } from '../../samples/cast';
import type { BrowserPlatform } from '../phone/handle';
import type { Phones } from './set-scene';

const SWITCHES: Record<string, (platform: BrowserPlatform, on: boolean) => void> = {
  Offline: ({ network }, on) => network.setOnline(!on),
};

export function Switches({ phones }: { phones: Partial<Phones> }) {
  return (
    <section>
      <table>
        <thead>
          <tr>
            <th>Switches</th>
            {TEST_LOGINS.map((name) => (
              <th key={name}>{name}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {Object.entries(SWITCHES).map(([label, apply]) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              {TEST_LOGINS.map((name) => {
                const platform = phones[name]?.platform;
                return (
                  <td key={name}>
                    <input
                      type="checkbox"
                      role="switch"
                      aria-label={`${label}: ${name}`}
                      disabled={!platform}
                      onChange={platform && (({ target }) => apply(platform, target.checked))}
                    />
                  </td>
                );
              })}
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}
