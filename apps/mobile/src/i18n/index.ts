export type { ParseKeys as TextKey, TFunction } from 'i18next';
export { useTranslation } from 'react-i18next';
export type { Format } from './format/createFormat';
export { FormatProvider, useFormat } from './format/FormatProvider';
export { deviceCalendar } from './format/device';
export { deviceLanguage, i18n, languageNames } from './i18n';
export { joinDetails } from './joinDetails';
export { ClockOffsetContext, useNow } from './useNow';
export { useSchemaForm } from './useSchemaForm';
