import { useState } from 'react';
import { Footer } from '../../components/layout/Footer';
import { List } from '../../components/layout/Scrolling';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Choice } from '../../components/ui/Pills';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Txt } from '../../components/ui/Txt';
import { COLUMN_LABELS } from '../../roster';
import { SPACE } from '../../styles/theme';

const OPTIONS = [...Object.entries(COLUMN_LABELS), [null, 'Ignore']];
const SPACED = { marginBottom: SPACE.sm };

/** Each choice takes effect at once. An empty column is not offered: an address book has dozens. */
export function ColumnsSheet({ columns: latest, onChoose, onClose }) {
  // A choice can lead to a refusal that comes without columns, and the sheet must still let it be taken back.
  const [first] = useState(latest);
  const columns = latest ?? first;
  const { hasHeader, headings, samples, fields } = columns;
  const choose = (column, field) =>
    onChoose({ hasHeader, fields: fields.map((other, i) => (i === column ? field : other)) });

  const renderItem = ({ item: column }) => (
    <Card gap="sm" style={SPACED}>
      <Txt kind="label">{headings[column]}</Txt>
      <Txt kind="small" tone="muted" numberOfLines={2}>{`For example: ${samples[column]}`}</Txt>
      <Choice
        label={`Read ${headings[column]} as`}
        options={OPTIONS}
        value={fields[column]}
        onChange={(field) => choose(column, field)}
      />
    </Card>
  );

  return (
    <Sheet title="Columns" onClose={onClose}>
      <List
        header={
          <SwitchRow
            label="The first row is a header"
            value={hasHeader}
            onChange={(value) => onChoose({ hasHeader: value, fields })}
          />
        }
        data={[...fields.keys()].filter((column) => samples[column])}
        keyExtractor={String}
        renderItem={renderItem}
      />
      <Footer>
        <Button title="Done" onPress={onClose} />
      </Footer>
    </Sheet>
  );
}
