import { useEffect, useState } from 'react';
import { TEST_LOGINS } from '../../samples/cast';
import type { BrowserPlatform } from '../phone/handle';
import type { Phones } from './set-scene';
import { SWITCHES, type PhoneSwitch } from './switch-list';

interface SwitchProps extends PhoneSwitch {
  label: string;
  platform: BrowserPlatform | undefined;
}

function Switch({ label, platform, set, watch }: SwitchProps) {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => platform && watch(platform, setIsOn), [platform, watch]);
  return (
    <input
      type="checkbox"
      role="switch"
      aria-label={label}
      disabled={!platform}
      checked={isOn}
      onChange={platform && (({ target }) => set(platform, target.checked))}
    />
  );
}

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
          {Object.entries(SWITCHES).map(([label, wiring]) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              {TEST_LOGINS.map((name) => (
                <td key={name}>
                  <Switch
                    label={`${label}: ${name}`}
                    platform={phones[name]?.platform}
                    {...wiring}
                  />
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}
