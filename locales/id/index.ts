import account from './account.json';
import common from './common.json';
import learning from './learning.json';
import library from './library.json';

export const id = { ...common, ...learning, ...library, ...account };
