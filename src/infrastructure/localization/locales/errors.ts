import { defineMessages } from '../defineMessages';

export const errors = defineMessages({ ja: {}, en: {} });
