import { defineMessages } from '../defineMessages';

export const crop = defineMessages({ ja: {}, en: {} });
