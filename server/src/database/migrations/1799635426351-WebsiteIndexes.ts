import type {MigrationInterface, QueryRunner} from 'typeorm';

export class WebsiteIndexes1799635426351 implements MigrationInterface {
  name = 'WebsiteIndexes1799635426351';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "title_web_author_index" ON "title" ("shop_id", "author")
            WHERE on_web
                AND NOT archived
        `);
    await queryRunner.query(`
            CREATE INDEX "title_web_created_index" ON "title" ("shop_id", "created_at")
            WHERE on_web
                AND NOT archived
        `);
    await queryRunner.query(`
            CREATE INDEX "title_web_sort_index" ON "title" ("shop_id", "sort_title", "id")
            WHERE on_web
                AND NOT archived
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."title_web_sort_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."title_web_created_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."title_web_author_index"
        `);
  }
}
