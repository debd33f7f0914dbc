import {listText} from '../../../services/format';
import {CardsInput, LanguageInput} from '../inputs';
import {field, nameOf, number, text} from './describe';

export const communityDeck = {
  blank: id => ({id, name: '', targetLang: 'fr', lang: 'en', cards: []}),
  line: ({name, targetLang, lang}) => [
    name,
    listText([targetLang, lang].map(nameOf)),
  ],
  fields: [
    text('name', {label: 'deckForm.name'}),
    field(LanguageInput, 'targetLang', {label: 'deckForm.frontLang'}),
    field(LanguageInput, 'lang', {label: 'deckForm.backLang'}),
    number('position', {optional: true}),
    field(CardsInput, 'cards', {
      blank: () => ({front: '', back: ''}),
      title: card => card.front,
      fields: [
        text('front', {label: 'cardForm.front'}),
        text('back', {label: 'cardForm.back'}),
        text('example', {label: 'cardForm.example', optional: true}),
      ],
    }),
  ],
};
