import { type ReactNode, useState } from 'react';

import type { BrowserProps } from '../browser/Desk';
import { type AppPicker, DISTRACTING_APPS } from '../FakeAppLock';
import { Icon, type IconName } from './Icon';
import { PERMISSION_WORDS } from './permissionWords';
import { Toggle } from './Toggle';

/** A permission prompt or the app picker. */
export function Sheets({ browser }: BrowserProps) {
  const { sheet } = browser;
  if (!sheet) return null;
  if (sheet.kind === 'picker') return <Picker browser={browser} picker={sheet.picker} />;

  const { icon, to } = PERMISSION_WORDS[sheet.permission];
  return (
    <Dialog
      key={sheet.permission}
      browser={browser}
      icon={icon}
      title={`Allow Daywon to ${to}?`}
      answers={{ 'Don’t allow': () => sheet.answer(false), Allow: () => sheet.answer(true) }}
    />
  );
}

interface PickerProps extends BrowserProps {
  picker: AppPicker;
}

function Picker({ browser, picker }: PickerProps) {
  const [selected, setSelected] = useState(picker.selected);
  return (
    <Dialog
      browser={browser}
      icon="apps"
      title="Choose apps"
      answers={{ Cancel: picker.cancel, Done: () => picker.confirm(selected) }}
    >
      <div className="rows">
        {DISTRACTING_APPS.map(({ id, name }) => (
          <Toggle
            key={id}
            label={name}
            on={selected.includes(id)}
            onChange={(on) => setSelected(on ? [...selected, id] : selected.filter((other) => other !== id))}
          />
        ))}
      </div>
    </Dialog>
  );
}

interface DialogProps extends BrowserProps {
  icon: IconName;
  title: string;
  /** The refusal, then the consent. */
  answers: Record<string, () => void>;
  children?: ReactNode;
}

function Dialog({ browser, icon, title, answers, children }: DialogProps) {
  return (
    <div className="page scrim">
      <section role="dialog" aria-modal aria-label={title}>
        <Icon name={icon} size={30} />
        <h2>{title}</h2>
        {children}
        <footer>
          {Object.entries(answers).map(([label, answer], index) => (
            <button
              key={label}
              autoFocus={index === 1}
              className={index === 1 ? 'filled' : 'filled glass'}
              onClick={() => browser.run(() => browser.closeSheet(answer))}
            >
              {label}
            </button>
          ))}
        </footer>
      </section>
    </div>
  );
}
