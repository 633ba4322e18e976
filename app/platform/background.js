// A browser runs nothing while the app is closed. It catches up at the next launch.
export function startBackgroundWork() {}
