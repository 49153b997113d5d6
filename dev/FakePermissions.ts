import type { Device } from '@/services/device/Device';
import {
  type Permission,
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/services/permissions/Permissions';

/** What the user really chose, which is more than the app is always told. */
export type Choices = Record<PermissionName, Exclude<PermissionStatus, 'requested'>>;

export const forEachPermission = <Value>(valueOf: (name: PermissionName) => Value) =>
  Object.fromEntries(PERMISSION_NAMES.map((name) => [name, valueOf(name)])) as Record<PermissionName, Value>;

/** Android grants an alarm clock its exact alarms at install. */
export const choicesAtInstall = (platform: Device['platform']): Choices =>
  forEachPermission((name) => (platform === 'android' && name === 'alarms' ? 'granted' : 'undetermined'));

export class FakePermissions {
  readonly choices: Choices;
  /** Every prompt shown, in order. */
  readonly prompted: PermissionName[] = [];
  /** Draws the system's prompt. Until something does, the user allows everything at once. */
  onPrompt: (name: PermissionName) => boolean | Promise<boolean> = () => true;
  onOpenSettings: (name: PermissionName) => void = () => {};

  constructor(
    private readonly platform: Device['platform'],
    choices: Partial<Choices> = {},
    private readonly onChoice: () => void = () => {},
  ) {
    this.choices = forEachPermission((name) => choices[name] ?? 'granted');
  }

  granted = (name: PermissionName): boolean => this.choices[name] === 'granted';

  choose(names: readonly PermissionName[], granted: boolean): void {
    for (const name of names) this.choices[name] = granted ? 'granted' : 'denied';
    this.onChoice();
  }

  /** The app's side of one permission. The system prompts for it once only. */
  of(name: PermissionName): Permission {
    return {
      status: async () => this.status(name),
      request: async () => {
        if (this.choices[name] === 'undetermined') {
          this.prompted.push(name);
          this.choose([name], await this.onPrompt(name));
        }
        return this.status(name);
      },
      openSettings: async () => this.onOpenSettings(name),
    };
  }

  private status(name: PermissionName): PermissionStatus {
    const choice = this.choices[name];
    const answered = choice === 'granted' || choice === 'denied';
    return answered && name === 'health' && this.platform === 'ios' ? 'requested' : choice;
  }
}
