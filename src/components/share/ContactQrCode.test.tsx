import { render, screen } from '@testing-library/react-native';

import { LanguageScope } from '@/components/ui/LanguageScope';
import { formatVCard } from '@/lib/format/vCard';
import { CLINIC } from '@test/factories/sampleCatalog';
import { parseVCard } from '@test/parseVCard';
import { decodeQrCode } from '@test/qrCode';

import { ContactQrCode } from './ContactQrCode';

function renderQrCode(name) {
  const vCard = formatVCard({ ...CLINIC, name: { en: name } }, 'en');
  render(
    <LanguageScope language="en">
      <ContactQrCode vCard={vCard} />
    </LanguageScope>,
  );
}

it.each([
  [
    'a comma, a semicolon, a line break and Arabic letters',
    'Hope, Inc.; North\nعيادة الأسرة',
  ],
  ['an emoji', 'Clinic 🏥'],
])('is read back with a name that has %s', (_description, name) => {
  renderQrCode(name);

  expect(parseVCard(decodeQrCode())).toMatchObject({
    n: [name, '', '', '', ''],
    org: name,
    tel: '+13125550199',
    url: 'https://clinic.example',
  });
});

it('is replaced by a message for a contact that is too long to scan', async () => {
  renderQrCode('عيادة '.repeat(300));

  expect(await screen.findByText(/too long for a QR code/)).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});
