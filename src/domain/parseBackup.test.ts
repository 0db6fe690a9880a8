import { BACKUP_TEXT, createMenuWithItems, parseValidBackup } from '../../test/userData';
import { serializeBackup } from './backup';
import { parseBackup } from './parseBackup';

function editBackup(edit: (backup: ReturnType<typeof JSON.parse>) => unknown) {
  const backup = JSON.parse(BACKUP_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function getError(text: string) {
  const result = parseBackup(text);
  return result.isOk ? null : result.error;
}

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  ['another key order', JSON.stringify(JSON.parse(BACKUP_TEXT), reverseKeys)],
  ['an unknown key', editBackup((backup) => (backup.note = 'Old phone'))],
])('a backup saved again with %s has the same content', (_description, text) => {
  expect(parseValidBackup(text)).toEqual(parseValidBackup(BACKUP_TEXT));
});

test('a backup cut at any byte is reported as truncated', () => {
  const bytes = Buffer.from(BACKUP_TEXT.trim());
  const errorKinds = [...bytes.keys()].map((length) => getError(bytes.subarray(0, length).toString())?.kind);
  expect(new Set(errorKinds)).toEqual(new Set(['truncated']));
});

test.each(['null', '[]', '42', '{"version":1}', '{"format":"other","version":1}', 'a,b\n1,2', '<html>', '\uFFFDPNG\0'])(
  'the file %j is foreign',
  (text) => {
    expect(getError(text)).toEqual({ kind: 'foreign' });
  },
);

test('a backup with text added before it is reported as damaged, not as foreign', () => {
  expect(getError(`// Old phone\n${BACKUP_TEXT}`)).toEqual({ kind: 'truncated' });
});

test('a later version is reported as newer whatever its content', () => {
  expect(getError('{"format":"yururi-backup","version":2}')).toEqual({ kind: 'newer' });
});

test.each(['utf16le', 'latin1'] as const)('a backup saved as %s is refused for its encoding', (encoding) => {
  expect(getError(Buffer.from(BACKUP_TEXT, encoding).toString())).toEqual({ kind: 'wrongEncoding' });
});

test('a menu name with a replacement character survives a round trip', () => {
  const menus = [{ ...createMenuWithItems(0, 1), name: 'Caf\uFFFD' }];
  const backup = { ...parseValidBackup(BACKUP_TEXT), menus };
  expect(parseValidBackup(serializeBackup(backup)).menus).toEqual(menus);
});

test.each<[string, Parameters<typeof editBackup>[0]]>([
  ['version', (backup) => (backup.version = '1')],
  ['sessions', (backup) => delete backup.sessions],
  ['settings.language', (backup) => (backup.settings.language = 'de')],
  ['settings.wifiOnly', (backup) => (backup.settings.wifiOnly = 'false')],
  ['sessions[1].localDate', (backup) => (backup.sessions[1].localDate = '2027-02-30')],
  ['sessions[0].completedSeconds', (backup) => (backup.sessions[0].completedSeconds = -1)],
  ['sessions[0].startedAt', (backup) => (backup.sessions[0].startedAt = 9e15)],
  ['sessions[1].id', (backup) => (backup.sessions[1].id = backup.sessions[0].id)],
  ['menus[1].id', (backup) => (backup.menus[1].id = backup.menus[0].id)],
  ['menus[1].items[0].id', (backup) => (backup.menus[1].items[0].id = backup.menus[0].items[0].id)],
  ['exercisePrefs[1].exerciseId', (backup) => (backup.exercisePrefs[1] = backup.exercisePrefs[0])],
])('an invalid value at %s is named', (path, edit) => {
  expect(getError(editBackup(edit))).toEqual({ kind: 'invalidValue', path });
});

test.each<[string, Parameters<typeof editBackup>[0]]>([
  ['exportedAt', (backup) => (backup.exportedAt /= 1000)],
  ['exercisePrefs[0].favouritedAt', (backup) => (backup.exercisePrefs[0].favouritedAt /= 1000)],
  ['menus[0].createdAt', (backup) => (backup.menus[0].createdAt /= 1000)],
  ['sessions[0].startedAt', (backup) => (backup.sessions[0].startedAt /= 1000)],
])('a time in seconds at %s is refused', (path, edit) => {
  expect(getError(editBackup(edit))).toEqual({ kind: 'invalidValue', path });
});

test.each<[string, Parameters<typeof editBackup>[0]]>([
  ['emptyName', (backup) => (backup.menus[0].name = ' ')],
  ['nameTooLong', (backup) => (backup.menus[0].name = 'a'.repeat(41))],
  ['duplicateName', (backup) => (backup.menus[1].name = backup.menus[0].name.toUpperCase())],
  ['tooManyItems', (backup) => (backup.menus[0] = createMenuWithItems(0, 51))],
  ['invalidSeconds', (backup) => (backup.menus[0].items[0].seconds = 9)],
  ['invalidRestSeconds', (backup) => (backup.menus[0].items[0].restSeconds = 121)],
])('a backup that breaks the menu rule %s is refused', (rule, edit) => {
  expect(getError(editBackup(edit))).toMatchObject({ kind: 'invalidMenu', rule });
});
