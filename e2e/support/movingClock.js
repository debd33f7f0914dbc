import {readFileSync} from 'node:fs';

// Loaded into a server with --import: its clock runs ahead by the ms written in CLOCK_FILE.
const RealDate = Date;
const now = () =>
  RealDate.now() + Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));

globalThis.Date = class extends RealDate {
  static now = now;

  constructor(...args) {
    super(...(args.length > 0 ? args : [now()]));
  }
};
