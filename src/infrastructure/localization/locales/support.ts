import { defineMessages } from '../defineMessages';

export const support = defineMessages({ ja: {}, en: {} });
