import fc from 'fast-check';
import failOnConsole from 'jest-fail-on-console';

fc.configureGlobal({ seed: 20270108 });
failOnConsole();

// Hermes has no Intl.PluralRules, so plural forms have to resolve without it.
delete Intl.PluralRules;
