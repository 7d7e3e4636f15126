import { defineMessages } from '../defineMessages';

export const receipts = defineMessages({ ja: {}, en: {} });
