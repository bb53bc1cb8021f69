import TextBox from '../forms/TextBox.js';
import Caption from '../ui/Caption.js';
import Card from '../ui/Card.js';
import CheckRow from '../ui/CheckRow.js';
import { Row } from '../ui/layout.js';
import Pill from '../ui/Pill.js';
import Type from '../ui/Type.js';

const STATUS_PILLS = {
  new: { text: 'New', kind: 'accent' },
  update: { text: 'Update' },
  skipped: { text: 'Skipped', kind: 'alarm' },
};

export default function ImportRow({ row, onCorrect }) {
  const { index, feature, name, status, reason, isLeftOut } = row;
  return (
    <Card>
      {feature ? (
        <TextBox
          label={`Name of outline ${index + 1}`}
          value={name}
          onChangeText={(typed) => onCorrect({ name: typed })}
        />
      ) : (
        <Type kind="bodyBold">{name}</Type>
      )}
      <Row isSpread wraps>
        <Row gap="xs" wraps>
          <Pill {...STATUS_PILLS[status]} />
          {feature?.isOutsideCounty && <Pill icon="compass" text="Outside Knox County" />}
        </Row>
        {feature && (
          <CheckRow
            title="Include"
            label={`Include outline ${index + 1}`}
            isOn={!isLeftOut}
            onChange={(isOn) => onCorrect({ isLeftOut: !isOn })}
          />
        )}
      </Row>
      {reason && <Caption>{reason}</Caption>}
    </Card>
  );
}
