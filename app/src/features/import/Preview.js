import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Row, Text} from '../../components';
import {CardFace} from '../decks';
import FirstFew from './FirstFew';
import LayoutSheet from './LayoutSheet';
import SkippedRows from './SkippedRows';

/** The cards as they will be added, the ways to correct them, and the rows left out. */
const Preview = ({draft, preview: {cards, skipped}, languages}) => {
  const {t} = useTranslation();
  const [adjusting, setAdjusting] = useState(false);
  const {table, options} = draft;
  const isOneColumn = table?.available.length === 1;
  const used = Object.values({...table?.columns, ...options.columns}).concat(
    table?.deckColumns,
  );
  const hasUnused = table?.available.some(({index}) => !used.includes(index));
  return (
    <>
      <Panel>
        <Text variant="heading">
          {t('import.preview', {count: cards.length})}
        </Text>
        {isOneColumn && <Notice kind="warning" text={t('import.oneColumn')} />}
        {hasUnused && <Notice text={t('import.unusedColumns')} />}
        {table?.rows.length === 0 && !draft.isStale && (
          <Notice kind="warning" text={t('import.noRows')} />
        )}
        <FirstFew items={cards}>
          {(card, index) => (
            <Panel key={index} inset>
              <CardFace
                card={card}
                deck={card.deck ?? languages}
                note={card.deck?.name}
                withExample
              />
            </Panel>
          )}
        </FirstFew>
        <Row>
          <Button
            grow
            kind="plain"
            icon="repeat"
            label={t('import.swap')}
            onPress={() => draft.setOption({swap: !options.swap})}
          />
          <Button
            grow
            kind="plain"
            icon="sliders"
            label={t('import.layout')}
            onPress={() => setAdjusting(true)}
          />
        </Row>
      </Panel>
      {skipped.length > 0 && <SkippedRows skipped={skipped} />}
      {adjusting && (
        <LayoutSheet
          draft={draft}
          cardCount={cards.length}
          onClose={() => setAdjusting(false)}
        />
      )}
    </>
  );
};

export default Preview;
