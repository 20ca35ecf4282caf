import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Stocktakes1799634987191 implements MigrationInterface {
  name = 'Stocktakes1799634987191';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "stocktake" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "location" text NOT NULL,
                "status" text NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "closed_at" TIMESTAMP(3) WITH TIME ZONE,
                "closed_by" uuid,
                CONSTRAINT "CHK_af464989f969b0c46a4e8db827" CHECK (status IN ('counting', 'posted', 'cancelled')),
                CONSTRAINT "PK_b2b8b576ede38428881890e4c75" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "stocktake_open_location_key" ON "stocktake" ("shop_id", "location")
            WHERE status = 'counting'
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_42f9ad2604dc07dee5e758f803" ON "stocktake" ("shop_id", "client_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "stocktake_count" (
                "stocktake_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "title_id" uuid NOT NULL,
                "qty" integer NOT NULL,
                "is_recount" boolean NOT NULL,
                "counted_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "staff_id" uuid NOT NULL,
                CONSTRAINT "PK_1f48eb0402e4ebf9f4779bdd997" PRIMARY KEY ("stocktake_id", "client_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_bcfb7840392dbfa99a5fb406a7" ON "stocktake_count" ("stocktake_id", "title_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "stocktake_line" (
                "stocktake_id" uuid NOT NULL,
                "title_id" uuid NOT NULL,
                "counted_qty" integer,
                "counted_at" TIMESTAMP(3) WITH TIME ZONE,
                "expected_qty" integer,
                "cost_minor" integer,
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_48b569b9058284f0e68bfc10f2a" PRIMARY KEY ("stocktake_id", "title_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_04c26c9f80abbc9cbcec081c2a" ON "stocktake_line" ("stocktake_id", "updated_at", "title_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake"
            ADD CONSTRAINT "FK_4ffed238397892ca612512498d2" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake"
            ADD CONSTRAINT "FK_6ab6c93100e9ae114182f8c8621" FOREIGN KEY ("closed_by") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_count"
            ADD CONSTRAINT "FK_8e886d115d85d6423de89014fe3" FOREIGN KEY ("stocktake_id") REFERENCES "stocktake"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_count"
            ADD CONSTRAINT "FK_00ecdd0db7e07e4d29a387e16e4" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_count"
            ADD CONSTRAINT "FK_f6739762d1376b09278e12b9077" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_line"
            ADD CONSTRAINT "FK_723662790911f47ce553f4772a8" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_line"
            ADD CONSTRAINT "FK_0d0de67fd6aeb8b8127ecb52c60" FOREIGN KEY ("stocktake_id") REFERENCES "stocktake"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "stocktake_line" DROP CONSTRAINT "FK_0d0de67fd6aeb8b8127ecb52c60"
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_line" DROP CONSTRAINT "FK_723662790911f47ce553f4772a8"
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_count" DROP CONSTRAINT "FK_f6739762d1376b09278e12b9077"
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_count" DROP CONSTRAINT "FK_00ecdd0db7e07e4d29a387e16e4"
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake_count" DROP CONSTRAINT "FK_8e886d115d85d6423de89014fe3"
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake" DROP CONSTRAINT "FK_6ab6c93100e9ae114182f8c8621"
        `);
    await queryRunner.query(`
            ALTER TABLE "stocktake" DROP CONSTRAINT "FK_4ffed238397892ca612512498d2"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_04c26c9f80abbc9cbcec081c2a"
        `);
    await queryRunner.query(`
            DROP TABLE "stocktake_line"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_bcfb7840392dbfa99a5fb406a7"
        `);
    await queryRunner.query(`
            DROP TABLE "stocktake_count"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_42f9ad2604dc07dee5e758f803"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."stocktake_open_location_key"
        `);
    await queryRunner.query(`
            DROP TABLE "stocktake"
        `);
  }
}
