// Each Jest worker has a project of its own, in which no trigger fires. The tests call the handlers
// themselves, in whatever order and as often as production might.
const projectId = `demo-functions-${process.env.JEST_WORKER_ID}`;

Object.assign(process.env, {
  GCLOUD_PROJECT: projectId,
  FIREBASE_CONFIG: JSON.stringify({ projectId }),
});

if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('Run these with `npm run test:jest`.');
