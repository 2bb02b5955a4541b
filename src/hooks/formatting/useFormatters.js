import { useContext } from 'react';
import { FormattersContext } from '@context/LocaleContext';

/** @returns {ReturnType<import('@formatters/display/createFormatters').createFormatters>} */
export function useFormatters() {
  return useContext(FormattersContext);
}
