import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import capture from './en/capture.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import drive from './en/drive.json';
import errors from './en/errors.json';
import help from './en/help.json';
import history from './en/history.json';
import onboarding from './en/onboarding.json';
import pair from './en/pair.json';
import panic from './en/panic.json';
import preview from './en/preview.json';
import settings from './en/settings.json';
import transfer from './en/transfer.json';

const en = {
  capture,
  common,
  dashboard,
  drive,
  errors,
  help,
  history,
  onboarding,
  pair,
  panic,
  preview,
  settings,
  transfer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** For code outside components. Components call `useTranslation(namespace)`. */
export const i18n = createInstance();

// The resources are bundled, so initialisation completes before `init` returns.
void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
