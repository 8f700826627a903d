/** The test login of the back office. Its code arrives in the dev inbox, like any other. */
export const TEST_OPERATOR = 'operator@waxwing.test';
