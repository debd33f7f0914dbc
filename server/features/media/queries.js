export const storeUpload = (db, upload) =>
  db
    .insertInto('uploads')
    .values(upload)
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const findUpload = (db, name) =>
  db
    .selectFrom('uploads')
    .selectAll()
    .where('name', '=', name)
    .executeTakeFirst();
