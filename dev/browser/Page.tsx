import { addFonts } from './addFonts';
import { BrowserPhone } from './BrowserPhone';
import { Desk } from './Desk';
import { remoteControl } from './remoteControl';
import { reactIdle } from './settling';

// They would arrive too late for the first frame anyway.
void reactIdle().then(() => addFonts());

const browser = new BrowserPhone();
window.phone = remoteControl(browser);

export const Page = () => <Desk browser={browser} />;
