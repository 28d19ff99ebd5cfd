import { PIN_LIFETIME_MS } from '@portside/protocol';
import {
  press,
  type Scenario,
  SCENARIO_PIN,
  type Step,
  typeText,
  waitForHold,
  waitForText,
} from '../scenario-kit';

const openScreen = press(/^(Pair|Manage)/);
const openPin = [openScreen, press('MacBook Pro'), waitForText('Enter the PIN')];
const enterWrongPin = (message: string): Step[] => [
  typeText('PIN', '000000'),
  waitForText(message),
];

let clockOffsetMs = 0;

export const searching: Scenario = {
  computer: 'none',
  steps: [openScreen, waitForText('Looking for computers')],
};

export const noneFound: Scenario = {
  computer: 'none',
  steps: [openScreen, waitForText('No computer found yet')],
};

export const networkDenied: Scenario = {
  computer: 'none',
  setUp: ({ controls }) => controls.discovery.setAccess('denied'),
  steps: [openScreen, waitForText('Local Network access is off')],
};

export const found: Scenario = { steps: [openScreen, waitForText('On this network')] };

export const typedAddress: Scenario = {
  computer: 'none',
  steps: [
    openScreen,
    press('Enter an Address'),
    typeText('Address', 'my mac'),
    press('Connect'),
    waitForText('Type it as'),
  ],
};

export const pin: Scenario = { steps: [...openPin, typeText('PIN', '482')] };

export const wrongPin: Scenario = { steps: [...openPin, ...enterWrongPin('4 tries left')] };

export const expired: Scenario = {
  companion: { getTime: () => Date.now() + clockOffsetMs },
  steps: [
    ...openPin,
    () => (clockOffsetMs += PIN_LIFETIME_MS),
    typeText('PIN', SCENARIO_PIN),
    waitForText('That PIN has expired'),
  ],
};

export const locked: Scenario = {
  steps: [
    ...openPin,
    ...['4 tries', '3 tries', '2 tries', '1 try', 'Too many wrong PINs'].flatMap(enterWrongPin),
  ],
};

export const success: Scenario = {
  steps: [...openPin, typeText('PIN', SCENARIO_PIN), waitForText('Paired with')],
};

export const paired: Scenario = {
  computer: 'paired',
  steps: [openScreen, waitForText('Your computer')],
};

export const sending: Scenario = {
  computer: 'paired',
  setUp: ({ holds }) => holds.hold('upload', 2),
  steps: [
    press('Send to Mac'),
    waitForHold(),
    press('Hide'),
    openScreen,
    waitForText('To pair another computer'),
  ],
};

export const unpair: Scenario = {
  computer: 'paired',
  steps: [openScreen, press('Unpair'), waitForText('Unpair MacBook Pro?')],
};
