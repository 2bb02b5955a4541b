import { useContext } from 'react';
import { FormattersContext } from '@context/LocaleContext';

/** @returns {ReturnType<import('@formatters/createFormatters').createFormatters>} */
export function useFormatters() {
  return useContext(FormattersContext);
}
