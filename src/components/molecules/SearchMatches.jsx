import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { Text as NativeText } from 'react-native';
import { buildExcerpt, splitByMatches } from '@calculations/searchMatches';
import { IconLabel } from '@components/atoms/IconLabel';
import { useStyles } from '@hooks/layout/useStyles';

const DETAIL_ICONS = { phone: faPhone, contact: faUser, email: faEnvelope, site: faBuilding, text: faAlignLeft };

/** Returns the children of a Text that shows `text` with the words of `query` marked. Both can be absent. */
export function highlightMatches(text, query) {
  const segments = text && query ? splitByMatches(text, query) : [];
  if (!segments.some(({ isMatch }) => isMatch)) return text;
  return segments.map((segment, index) => (segment.isMatch ? <Match key={index}>{segment.text}</Match> : segment.text));
}

/** @param {{ details: import('@calculations/searchMatches').SearchDetail[], query: object, numberOfLines?: number }} props */
export function MatchingDetails({ details, query, numberOfLines = 2 }) {
  return details.map((detail, index) => (
    <IconLabel
      key={index}
      icon={DETAIL_ICONS[detail.type]}
      numberOfLines={numberOfLines}
      label={
        <>
          {highlightMatches(formatDetailText(detail, query), query)}
          {detail.label && ` · ${detail.label}`}
        </>
      }
    />
  ));
}

/** What a screen reader says for one of `MatchingDetails`. */
export function describeDetail(detail, query) {
  return [formatDetailText(detail, query), detail.label].filter(Boolean).join(', ');
}

function formatDetailText({ type, text }, query) {
  return type === 'text' ? buildExcerpt(text, query) : text;
}

// The app's Text would reset the size and weight that the surrounding text sets.
function Match({ children }) {
  return <NativeText style={useStyles(createStyles).match}>{children}</NativeText>;
}

function createStyles({ tones: { amber } }) {
  return { match: { color: amber.text, backgroundColor: amber.fill } };
}
