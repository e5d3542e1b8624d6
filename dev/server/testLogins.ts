/** They sign in with a real code from the dev inbox. Any other address works as a customer too. */
export const TEST_LOGINS = {
    customerEmail: 'customer@miette.test',
    operatorEmail: 'operator@miette.test',
    secondOperatorEmail: 'operator2@miette.test',
};
