import {DEV_PORTS} from './ports';
import {runUntilInterrupted} from './runUntilInterrupted';
import {startDevEnvironment} from './startDevEnvironment';

runUntilInterrupted(async cleanups => {
    const {server, previewUrl, backOfficeUrl} = await startDevEnvironment(cleanups, DEV_PORTS);
    console.log(`Miette is running. Press Ctrl-C to stop.

  App preview   ${previewUrl}
  Back office   ${backOfficeUrl}
  Inbox         ${server.inboxUrl}
  API           ${server.apiUrl}

Test logins. The sign-in code appears beside the phone and in the inbox.

  Customer      ${server.testLogins.customerEmail}, or any other address
  Operator      ${server.testLogins.operatorEmail}
`);
});
