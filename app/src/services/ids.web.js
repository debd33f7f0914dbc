// `crypto.randomUUID` is missing on a local network's plain HTTP, where this library still works.
export {v4 as newId} from 'uuid';
