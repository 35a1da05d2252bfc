/** The test's side of the phone's cookie stores. */
export const cookieJar = {
  cookies: [] as string[],
  refusesWrites: false,
  reset() {
    this.cookies = [];
    this.refusesWrites = false;
  },
};

export const cookieManager = {
  async clearAllStores() {
    if (cookieJar.refusesWrites) throw Object.assign(new Error('No web view'), { code: 'storage_error' });
    cookieJar.cookies = [];
    return true;
  },
};
