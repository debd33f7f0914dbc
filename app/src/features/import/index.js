export {default as CardImporter} from './CardImporter';
export {default as ImportScreen} from './ImportScreen';
