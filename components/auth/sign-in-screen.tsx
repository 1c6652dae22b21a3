import { type ReactNode, useState } from 'react';

import { normalizeEmail } from '@/lib/text/normalize';

import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (isCodeSent) return <CodeForm email={normalizeEmail(email)} onBack={() => setIsCodeSent(false)} />;
  return <EmailForm email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />;
}
