import { catalog, formatPhone, requiredChecks } from '@moving-quotes/core';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import path from 'node:path';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { startDemo } from './support/server';
import { fillIn, see, startingWith, tap, WAIT } from './support/user';

// The router's test library puts an incomplete mock in Reanimated's place.
jest.dontMock('react-native-reanimated');

// Between them, the two platforms walk both languages.
const mockLanguage = Platform.OS === 'ios' ? 'ko' : 'en';
jest.mock('expo-localization', () => {
  const locales = [{ languageCode: mockLanguage, languageTag: mockLanguage }];
  return { getLocales: () => locales, useLocales: () => locales };
});

const t = i18n.getFixedT(mockLanguage);
const phones = {
  mover: '010-7000-0001',
  customer: '010-7000-0002',
  operator: '010-0000-0001',
  sampleCustomer: '010-0000-0002',
};
const BUSINESS = '새길이사';
const DISTRICT = /해운대구|Haeundae/;

const picture = `file://${path.resolve(__dirname, '../assets/images/icon.png')}`;
const picked = (mimeType: string) =>
  ({ canceled: false, assets: [{ uri: picture, mimeType }] }) as never;

let stopServer: () => Promise<void>;
beforeAll(async () => {
  stopServer = await startDemo();
  jest.mocked(launchCameraAsync).mockResolvedValue(picked('image/jpeg'));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(picked('image/heic'));
  jest.mocked(getDocumentAsync).mockResolvedValue(picked('image/png'));
});
afterAll(() => stopServer());

const next = () => tap(t('common.next'));
const openTab = (name: string) => tap(startingWith(name), Platform.OS === 'ios' ? 'button' : 'tab');

async function signIn(phone: string) {
  await fillIn(t('auth.phone'), phone);
  await tap(t('auth.sendCode'));
  await fillIn(t('auth.code'), '000000');
}

async function signUp(role: 'customer' | 'partner', phone: string, name: string) {
  await signIn(phone);
  await tap(startingWith(t(`terms.role.${role}`)), 'radio');
  await fillIn(t('auth.name'), name);
  await tap(t('auth.consent.all'), 'checkbox');
  await tap(t('auth.start'));
}

/** From a screen that lies on top of the role's tabs. */
async function signOut() {
  await tap(t('common.back'));
  await openTab(t('tabs.settings'));
  await tap(t('settings.signOut'));
}

async function upload(control: string, source: 'camera' | 'library' | 'files', name: string) {
  await tap(control);
  await tap(startingWith(t(`uploads.source.${source}`)));
  await screen.findByRole('button', { name }, WAIT);
}

async function apply() {
  await tap(t('quotes.gate.none.action'));
  const typed = {
    businessName: BUSINESS,
    bizRegNo: '220-81-62517',
    representativeName: '박도윤',
    openedOn: '2019-03-05',
    businessPhone: '051-123-4567',
    permitNo: '제2019-77호',
  } as const;
  for (const [field, text] of Object.entries(typed)) {
    await fillIn(t(`terms.target.${field as keyof typeof typed}`), text);
  }
  await tap(t('terms.permitType.carrier'), 'radio');
  await next();

  await tap(t('terms.vehicleType.1t'), 'radio');
  await tap(startingWith(t('terms.moveType.small')), 'checkbox');
  await tap(t('verification.regions.choose'));
  await fillIn(t('verification.regions.search'), '해운대');
  await tap(DISTRICT, 'checkbox');
  await tap(t('common.done'));
  await next();

  for (const [kind, source] of [
    ['business_registration', 'files'],
    ['transport_permit', 'camera'],
  ] as const) {
    const name = t(`terms.target.${kind}`);
    await upload(t('verification.add', { name }), source, name);
  }
  await next();
  await tap(t('verification.send'));
  await see(t('terms.verificationStatus.pending'));
}

async function approve() {
  await tap(new RegExp(BUSINESS));
  for (const check of requiredChecks)
    await tap(startingWith(t(`terms.check.${check}`)), 'checkbox');
  await tap(t('operator.approve'));
  await see(t('operator.decision.approve', { name: BUSINESS }));
  // The next application in the queue takes this one's place.
  await waitFor(() => expect(screen.queryAllByText(BUSINESS)).toEqual([]), WAIT);
}

async function request() {
  await tap(t('wizard.start'));
  await tap(startingWith(t('terms.moveType.small')), 'radio');

  for (const [end, address] of [
    ['origin', '부산 해운대구 중동2로 11'],
    ['destination', '부산 수영구 남천동로 100'],
  ] as const) {
    await tap(startingWith(t(`address.find.${end}`)));
    await fillIn(t('address.field'), address);
    await tap(new RegExp(address.split(' ').slice(2).join(' ')));
    await fillIn(t('address.floor'), '3');
    await tap(t('address.elevatorAnswer.yes'), 'radio');
  }
  await next();

  await tap(t('wizard.nextMonth'));
  await tap(/15/, 'radio');
  await tap(t('terms.timeSlot.am'), 'radio');
  await next();

  await tap(t('wizard.addItem', { name: catalog.bed[mockLanguage] }));
  await upload(t('wizard.addPhoto'), 'library', t('requests.photo', { number: 1 }));
  await next();
  await tap(t('wizard.submit'));
  await see(t('terms.requestStatus.open'));
}

async function quote() {
  await tap(DISTRICT);
  await screen.findByRole('button', { name: t('requests.photo', { number: 1 }) }, WAIT);
  await tap(t('quotes.write'));
  await fillIn(t('quotes.price'), '250000');
  await tap(startingWith(t('quotes.noExtras')), 'checkbox');
  await tap(t('quotes.send'));
  await see(t('terms.quoteStatus.submitted'));
}

async function choose() {
  await tap(DISTRICT);
  await see(/250,000/);
  await tap(t('comparison.chooseNamed', { name: BUSINESS }));
  await tap(t('comparison.confirmChoice'));
  await see(t('terms.requestStatus.matched'));
}

test('apply, approve, request, quote and choose, on one phone', async () => {
  const errors = jest.spyOn(console, 'error');
  renderRouter('./app');
  // The router's test library stops the clock, but the server is real and answers when it will.
  jest.useRealTimers();
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  await signUp('partner', phones.mover, '박도윤');
  await apply();
  await openTab(t('tabs.settings'));
  await tap(t('settings.signOut'));

  await signIn(phones.operator);
  await approve();
  await tap(t('common.back'));
  await openTab(t('tabs.more'));
  await tap(startingWith(t('tabs.settings')));
  await tap(t('settings.signOut'));

  await signUp('customer', phones.customer, '김하늘');
  await request();
  await signOut();

  await signIn(phones.mover);
  await quote();
  await signOut();

  await signIn(phones.customer);
  await choose();
  await signOut();

  await signIn(phones.mover);
  await openTab(t('tabs.jobs'));
  await see(new RegExp(formatPhone(phones.customer)));
  await openTab(t('tabs.settings'));
  await tap(t('settings.signOut'));

  // The demo's customer has several quotes, which only the side-by-side table shows together.
  await signIn(phones.sampleCustomer);
  await tap(new RegExp(t('terms.requestStatus.open')));
  await tap(t('comparison.compare'));
  await screen.findAllByLabelText(t('comparison.compareTitle'), {}, WAIT);

  expect(errors).not.toHaveBeenCalled();
});
