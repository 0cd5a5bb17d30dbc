// A phone's engine comes with the app, so it lacks nothing.
export {};
