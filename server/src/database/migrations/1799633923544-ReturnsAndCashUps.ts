import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ReturnsAndCashUps1799633923544 implements MigrationInterface {
  name = 'ReturnsAndCashUps1799633923544';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "cash_up" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "till_id" uuid NOT NULL,
                "till_name" text NOT NULL,
                "opening_float" integer NOT NULL,
                "opened_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "closed_at" TIMESTAMP(3) WITH TIME ZONE,
                "counted_cash" integer,
                "expected_cash_at_close" bigint,
                "note" text NOT NULL DEFAULT '',
                "opened_by_id" uuid NOT NULL,
                "closed_by_id" uuid,
                CONSTRAINT "UQ_b777cb1056d6b754816e0784acd" UNIQUE ("shop_id", "client_id"),
                CONSTRAINT "CHK_51d919162107727ca821355e3b" CHECK (
                    num_nulls(
                        closed_at,
                        closed_by_id,
                        counted_cash,
                        expected_cash_at_close
                    ) IN (0, 4)
                ),
                CONSTRAINT "CHK_67f9275517d0808a35d8506c9f" CHECK (
                    opening_float >= 0
                    AND counted_cash >= 0
                    AND closed_at >= opened_at
                ),
                CONSTRAINT "PK_4ff6f20a6417c649098ab8ee999" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "cash_up_open_till_index" ON "cash_up" ("shop_id", "till_id")
            WHERE closed_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6451946ef6fa0a182c58a0f718" ON "cash_up" ("shop_id", "opened_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "cash_movement" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "cash_up_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "amount" integer NOT NULL,
                "reason" text NOT NULL,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "staff_id" uuid NOT NULL,
                CONSTRAINT "UQ_5681af281fe8e433c52a63dcef4" UNIQUE ("cash_up_id", "client_id"),
                CONSTRAINT "CHK_f8bf75c7977ee6760582138ab3" CHECK (amount <> 0),
                CONSTRAINT "PK_66bd739ff97dd3242e7d53a2780" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "return_line" (
                "return_id" uuid NOT NULL,
                "sale_line_id" uuid NOT NULL,
                "qty" integer NOT NULL,
                "amount" integer NOT NULL,
                "tax" integer NOT NULL,
                "restock" boolean NOT NULL,
                CONSTRAINT "CHK_667469cd641d9ddc32ee613965" CHECK (
                    qty > 0
                    AND amount >= 0
                    AND tax >= 0
                ),
                CONSTRAINT "PK_8f7f88b15555bf65c40ef2b6913" PRIMARY KEY ("return_id", "sale_line_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_39c4ada4d8a4d8d429100aa716" ON "return_line" ("sale_line_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "return" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "number" integer NOT NULL,
                "sale_id" uuid NOT NULL,
                "staff_id" uuid NOT NULL,
                "approved_by" uuid,
                "reason" text NOT NULL,
                "note" text NOT NULL DEFAULT '',
                "refund_method" text NOT NULL,
                "total" integer NOT NULL,
                "tax" integer NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_a0ee7d62314b289f4c418ee26fd" UNIQUE ("shop_id", "number"),
                CONSTRAINT "UQ_bce250c4a2f26cb301c7baab088" UNIQUE ("shop_id", "client_id"),
                CONSTRAINT "CHK_70c8bda0bd9d148f0e6426f807" CHECK (
                    total >= 0
                    AND tax >= 0
                ),
                CONSTRAINT "CHK_082afdfd01f82f2c1a8f82e829" CHECK (
                    refund_method IN ('original', 'card', 'cash', 'account')
                ),
                CONSTRAINT "CHK_b20f856aa69c606b9e1f2d4ccd" CHECK (
                    reason IN ('unwanted', 'damaged', 'wrong item', 'other')
                ),
                CONSTRAINT "PK_c8ad68d13e76d75d803b5aeebc4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a88fc9a9cc1b445f3d9c48742f" ON "return" ("sale_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_db67bea8a8cbadd78ccbf6150c" ON "return" ("shop_id", "created_at")
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_up"
            ADD CONSTRAINT "FK_e2eded122301f210995ad658ac9" FOREIGN KEY ("opened_by_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_up"
            ADD CONSTRAINT "FK_1fb58d8bfb70948cb96cb09be9b" FOREIGN KEY ("closed_by_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_up"
            ADD CONSTRAINT "FK_03be69bf63446a47d119cfee9bb" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_movement"
            ADD CONSTRAINT "FK_434443f836b5b9d6a460a4f107b" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_movement"
            ADD CONSTRAINT "FK_11926e78d265fa1ca1dcb77035c" FOREIGN KEY ("cash_up_id") REFERENCES "cash_up"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "return_line"
            ADD CONSTRAINT "FK_98a1f6cfa191e5bab643965ece4" FOREIGN KEY ("return_id") REFERENCES "return"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "return_line"
            ADD CONSTRAINT "FK_39c4ada4d8a4d8d429100aa716b" FOREIGN KEY ("sale_line_id") REFERENCES "sale_line"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "return"
            ADD CONSTRAINT "FK_3b2198ebc862c7c8bf5e00192be" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "return"
            ADD CONSTRAINT "FK_a88fc9a9cc1b445f3d9c48742fe" FOREIGN KEY ("sale_id") REFERENCES "sale"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "return"
            ADD CONSTRAINT "FK_8c1b83212050dea1b01c9db4b61" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "return"
            ADD CONSTRAINT "FK_a24174257c44997a3c3702d008d" FOREIGN KEY ("approved_by") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    for (const table of ['return', 'return_line', 'cash_movement']) {
      await queryRunner.query(`
                CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "${table}"
                FOR EACH ROW EXECUTE FUNCTION reject_modification()
            `);
    }
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "return" DROP CONSTRAINT "FK_a24174257c44997a3c3702d008d"
        `);
    await queryRunner.query(`
            ALTER TABLE "return" DROP CONSTRAINT "FK_8c1b83212050dea1b01c9db4b61"
        `);
    await queryRunner.query(`
            ALTER TABLE "return" DROP CONSTRAINT "FK_a88fc9a9cc1b445f3d9c48742fe"
        `);
    await queryRunner.query(`
            ALTER TABLE "return" DROP CONSTRAINT "FK_3b2198ebc862c7c8bf5e00192be"
        `);
    await queryRunner.query(`
            ALTER TABLE "return_line" DROP CONSTRAINT "FK_39c4ada4d8a4d8d429100aa716b"
        `);
    await queryRunner.query(`
            ALTER TABLE "return_line" DROP CONSTRAINT "FK_98a1f6cfa191e5bab643965ece4"
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_movement" DROP CONSTRAINT "FK_11926e78d265fa1ca1dcb77035c"
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_movement" DROP CONSTRAINT "FK_434443f836b5b9d6a460a4f107b"
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_up" DROP CONSTRAINT "FK_03be69bf63446a47d119cfee9bb"
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_up" DROP CONSTRAINT "FK_1fb58d8bfb70948cb96cb09be9b"
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_up" DROP CONSTRAINT "FK_e2eded122301f210995ad658ac9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_db67bea8a8cbadd78ccbf6150c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a88fc9a9cc1b445f3d9c48742f"
        `);
    await queryRunner.query(`
            DROP TABLE "return"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_39c4ada4d8a4d8d429100aa716"
        `);
    await queryRunner.query(`
            DROP TABLE "return_line"
        `);
    await queryRunner.query(`
            DROP TABLE "cash_movement"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6451946ef6fa0a182c58a0f718"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."cash_up_open_till_index"
        `);
    await queryRunner.query(`
            DROP TABLE "cash_up"
        `);
  }
}
