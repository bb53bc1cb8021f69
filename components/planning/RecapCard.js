import { counted } from '../../utils/text/phrases.js';
import { clockText } from '../../utils/text/timeText.js';
import Caption from '../ui/Caption.js';
import IconDisc from '../ui/IconDisc.js';
import MediaCard from '../ui/MediaCard.js';
import Type from '../ui/Type.js';

/** A past night in words and with no score tile, so that it cannot pass for the current score. */
export default function RecapCard({
  title,
  recap: { score, count, busiestAt, firstLowAt },
  onPress,
}) {
  const facts = [
    `Rated ${score} out of 100, on ${counted(count, 'report')}`,
    `Busiest around ${clockText(busiestAt)}`,
    firstLowAt ? `First ran low at ${clockText(firstLowAt)}` : 'Never ran low',
  ];
  return (
    <MediaCard leading={<IconDisc icon="moon" size={44} />} {...(onPress && { onPress })}>
      <Type kind="heading">{title}</Type>
      {facts.map((fact) => (
        <Caption key={fact}>{fact}</Caption>
      ))}
    </MediaCard>
  );
}
