import type {Page} from '@playwright/test';
import {createInstance} from 'i18next';

import {strings} from '../../../src/constants/strings';
import {typography} from '../../../src/constants/theme';
import type {Language} from '../../../src/store/preferences';

/** WORKDAY_LANGUAGE=es runs the journeys in Spanish. */
export const language: Language = process.env.WORKDAY_LANGUAGE === 'es' ? 'es' : 'en';
export const locale = {es: 'es-AR', en: 'en-US'}[language];

const i18n = createInstance();
i18n.init({
  lng: language,
  resources: {[language]: {translation: strings[language]}},
  interpolation: {escapeValue: false},
  initAsync: false,
});
export const {t} = i18n;

/** Multiplies the text size by FONT_SCALE, as the phone's accessibility setting does. */
export async function applyFontScale(page: Page): Promise<void> {
  const scale = Number(process.env.FONT_SCALE ?? 1.3);
  const textRules = Object.values(typography).map(
    ({fontSize, lineHeight}) => `
      [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`,
  );
  const inputRule = `input, textarea {font-size: ${typography.body.fontSize * scale}px !important}`;
  await page.addStyleTag({content: [...textRules, inputRule].join('\n')});
}
