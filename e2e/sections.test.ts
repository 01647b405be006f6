import { listContentFields } from '@kinrelay/shared/records/scopeFields';
import { SCOPE_LABELS, SECTION_KEYS } from '@kinrelay/shared/records/scopes';
import { expect } from '@playwright/test';
import { createRecordFixture } from '../apps/server/test/fixtures';
import { createRecordKeyFixture } from '../apps/server/test/keyFixtures';
import { fetchRecord } from '../apps/server/test/recordFixtures';
import { createAccount } from './support/accounts';
import { test } from './support/test';
import { pickDate } from './support/wizard';

/** Returns the `value` to store in a field, with its radio `option` or the `pickerText` it shows. */
function buildAnswer(key, { type, options }) {
  switch (type) {
    case 'boolean':
      return { value: false, option: 'No' };
    case 'enum': {
      const [value, option] = Object.entries(options)[1];
      return Object.keys(options).length > 4 ? { value, pickerText: option } : { value, option };
    }
    case 'date':
      return { value: '2031-05-17', pickerText: 'May 17, 2031' };
    case 'phone':
      return { value: '(555) 010-4477 ext. 12' };
    default:
      return { value: `½ ≥ Nguyễn ${key}` };
  }
}

/** Lists every input of a section that has one row in each group. */
function listInputs(scope) {
  const buildInput = ([key, declaration], suffix = '') => ({
    ...declaration,
    ...buildAnswer(key, declaration),
    name: declaration.label + suffix,
  });
  return listContentFields(scope).flatMap(([key, declaration]) =>
    declaration.type === 'group'
      ? Object.entries(declaration.fields).map((entry) =>
          buildInput(entry, `, ${declaration.rowLabel} 1`)
        )
      : buildInput([key, declaration])
  );
}

function buildExpectedFields(entries) {
  const buildExpectedValue = (key, declaration) => {
    if (declaration.type === 'group') {
      return [buildExpectedFields(Object.entries(declaration.fields))];
    }
    return declaration.isSensitive
      ? expect.stringMatching(/^v1\./)
      : buildAnswer(key, declaration).value;
  };
  return Object.fromEntries(
    entries.map(([key, declaration]) => [key, buildExpectedValue(key, declaration)])
  );
}

function getControl(phone, { name, option }) {
  return phone.getByLabel(option ? `${option}, ${name}` : name, { exact: true });
}

function openSection(phone, scope) {
  return phone.getByRole('button', { name: new RegExp(`^${SCOPE_LABELS[scope]}, `) }).click();
}

async function fillSection(phone, scope) {
  await phone.pressButton('Add more detail');
  for (const [, { rowLabel }] of listContentFields(scope).filter(
    ([, { type }]) => type === 'group'
  )) {
    await phone.pressButton(`Add ${rowLabel}`);
  }
  for (const input of listInputs(scope)) {
    if (input.type === 'date') {
      await pickDate(phone, input.name, input.value);
    } else if (input.pickerText) {
      await phone.pressButton(`${input.name}, Choose one`);
      await phone.getByRole('dialog').getByLabel(input.pickerText, { exact: true }).click();
      await expect(phone.getByRole('dialog')).toBeHidden();
    } else if (input.option) {
      await getControl(phone, input).click();
    } else {
      await getControl(phone, input).fill(input.value);
    }
  }
}

async function expectSectionValues(phone, scope) {
  for (const input of listInputs(scope).filter(({ isSensitive }) => !isSensitive)) {
    if (input.pickerText) {
      await expect(getControl(phone, { name: `${input.name}, ${input.pickerText}` })).toBeVisible();
    } else if (input.option) {
      await expect(getControl(phone, input)).toBeChecked();
    } else {
      await expect(getControl(phone, input)).toHaveValue(input.value);
    }
  }
}

test('every section saves and reloads its fields', async ({ server, openPhone }) => {
  test.slow();
  const owner = await createAccount(server);
  const recordId = await createRecordFixture(owner);
  await createRecordKeyFixture(owner, recordId);
  const firstPhone = await openPhone(owner, `records/${recordId}`);

  for (const scope of SECTION_KEYS) {
    await openSection(firstPhone, scope);
    await fillSection(firstPhone, scope);
    await firstPhone.pressButton('Back');
  }

  for (const scope of SECTION_KEYS) {
    await expect
      .poll(async () => (await fetchRecord(owner, recordId)).forms[scope]?.fields ?? {})
      .toMatchObject(buildExpectedFields(listContentFields(scope)));
  }
  const secondPhone = await openPhone(owner, `records/${recordId}`);
  for (const scope of SECTION_KEYS) {
    await openSection(secondPhone, scope);
    await expectSectionValues(secondPhone, scope);
    await secondPhone.pressButton('Back');
  }
});
