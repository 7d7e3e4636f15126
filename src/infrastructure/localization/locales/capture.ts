import { defineMessages } from '../defineMessages';

export const capture = defineMessages({ ja: {}, en: {} });
