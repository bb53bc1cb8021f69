import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import Card from './Card.js';
import { Column, Row } from './layout.js';

/** A card of words between a `leading` and a `trailing` figure. With large text, those go above. */
export default function MediaCard({ leading, trailing, children, ...card }) {
  return useHasLargeText() ? (
    <Card {...card}>
      <Row isSpread>
        {leading}
        {trailing}
      </Row>
      <Column>{children}</Column>
    </Card>
  ) : (
    <Card isRow {...card}>
      {leading}
      <Column fills>{children}</Column>
      {trailing}
    </Card>
  );
}
