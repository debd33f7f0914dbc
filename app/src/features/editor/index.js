// The Editor console is for the web alone (index.web.js), so phone bundles hold none of it.
export const editorScreens = [];
export const EditorRow = () => null;
