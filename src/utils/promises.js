export const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );
