import {EXAM_TARGETS, TEXT_SCALE, UI_LANGUAGES} from '#core';
import {
  boolean,
  integer,
  language,
  nullable,
  number,
  object,
  oneOf,
  string,
  text,
  time,
  uuid,
} from '../../schemas.js';

export const settingFields = {
  examTarget: oneOf(EXAM_TARGETS),
  uiLang: oneOf(UI_LANGUAGES),
  nativeLang: language,
  textScale: number(TEXT_SCALE.min, TEXT_SCALE.max),
  reminderTime: nullable({
    type: 'string',
    pattern: '^([01]\\d|2[0-3]):[0-5]\\d$',
  }),
  pushToken: nullable(text(500)),
};

const user = object({
  id: uuid,
  email: nullable(string),
  ...settingFields,
  aiConsentAt: nullable(time),
  staff: boolean,
  createdAt: time,
});

export const secret = text(1000);

export const credentials = {
  email: text(1000),
  password: secret,
  deviceKey: text(200, 16),
};

export const session = object({token: string, user});

export const profile = object({
  user,
  quota: object({month: string, used: integer(0), limit: integer(0)}),
});
