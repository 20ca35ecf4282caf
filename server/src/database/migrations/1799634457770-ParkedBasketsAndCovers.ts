import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ParkedBasketsAndCovers1799634457770 implements MigrationInterface {
  name = 'ParkedBasketsAndCovers1799634457770';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "cover" (
                "id" uuid NOT NULL,
                "small" bytea NOT NULL,
                "large" bytea NOT NULL,
                CONSTRAINT "PK_09847db42fd93d7e6b49f318629" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "parked_basket" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "label" text NOT NULL,
                "lines" jsonb NOT NULL,
                "reservation" jsonb,
                "customer_id" uuid,
                "parked_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "resumed_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "PK_8b46cdec2e434b0e43e26ddb229" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0c011e4b999884f432b4e4180c" ON "parked_basket" ("shop_id", "parked_at", "id")
            WHERE resumed_at IS NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "title"
            ADD "cover_id" uuid
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_efce28b360a3d32de119585f54" ON "title" ("cover_id")
            WHERE cover_id IS NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "parked_basket"
            ADD CONSTRAINT "FK_3af347f1bcab76d25171ce244b3" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "parked_basket"
            ADD CONSTRAINT "FK_8488d74a0cbe185d03e49633367" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "title"
            ADD CONSTRAINT "FK_e5e12e1d17622e3ee6a8b6d653a" FOREIGN KEY ("cover_id") REFERENCES "cover"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "title" DROP CONSTRAINT "FK_e5e12e1d17622e3ee6a8b6d653a"
        `);
    await queryRunner.query(`
            ALTER TABLE "parked_basket" DROP CONSTRAINT "FK_8488d74a0cbe185d03e49633367"
        `);
    await queryRunner.query(`
            ALTER TABLE "parked_basket" DROP CONSTRAINT "FK_3af347f1bcab76d25171ce244b3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_efce28b360a3d32de119585f54"
        `);
    await queryRunner.query(`
            ALTER TABLE "title" DROP COLUMN "cover_id"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0c011e4b999884f432b4e4180c"
        `);
    await queryRunner.query(`
            DROP TABLE "parked_basket"
        `);
    await queryRunner.query(`
            DROP TABLE "cover"
        `);
  }
}
