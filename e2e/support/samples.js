export const THREE_WORDS = [
  ['pain', 'bread'],
  ['eau', 'water'],
  ['lait', 'milk'],
];

/** A long word, an example and two scripts, to strain a layout. */
export const AWKWARD_WORDS = [
  ['le déménagement', 'moving house', 'Le déménagement est prévu samedi.'],
  ['Ça va ?', 'حالت چطور است؟'],
  ['un bail', 'a lease'],
];
