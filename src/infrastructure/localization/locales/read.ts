import { defineMessages } from '../defineMessages';

export const read = defineMessages({ ja: {}, en: {} });
