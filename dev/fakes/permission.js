/** `answer` is what the user chooses when the system asks. */
export function createFakePermission({ status = 'granted', answer = 'granted' } = {}) {
  const permission = { status, answer, requestCount: 0 };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      permission.requestCount += 1;
      if (['undetermined', 'denied'].includes(permission.status))
        permission.status = permission.answer;
      return permission.status;
    },
  };
}
