import * as account from './account';
import * as admin from './admin';
import * as collect from './collect';
import * as common from './common';
import * as costs from './costs';
import * as count from './count';
import * as dispatch from './dispatch';
import * as environment from './environment';
import * as equipment from './equipment';
import * as errors from './errors';
import * as home from './home';
import * as imports from './imports';
import * as loads from './loads';
import * as media from './media';
import * as pack from './pack';
import * as quality from './quality';
import * as recall from './recall';
import * as reportUse from './reportUse';
import * as scan from './scan';
import * as signIn from './signIn';
import * as sync from './sync';
import * as terms from './terms';
import * as trace from './trace';
import * as validation from './validation';

const catalogs = {
  account,
  admin,
  collect,
  common,
  costs,
  count,
  dispatch,
  environment,
  equipment,
  errors,
  home,
  imports,
  loads,
  media,
  pack,
  quality,
  recall,
  reportUse,
  scan,
  signIn,
  sync,
  terms,
  trace,
  validation,
};

type Catalogs = typeof catalogs;
export type Messages = { [Name in keyof Catalogs]: Catalogs[Name]['en'] };

export function getMessages(language: 'en' | 'zh'): Record<string, object> {
  return Object.fromEntries(
    Object.entries(catalogs).map(([name, catalog]) => [name, catalog[language]]),
  );
}
