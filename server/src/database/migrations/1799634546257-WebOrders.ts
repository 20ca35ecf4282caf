import type {MigrationInterface, QueryRunner} from 'typeorm';

export class WebOrders1799634546257 implements MigrationInterface {
  name = 'WebOrders1799634546257';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "website_settings" (
                "shop_id" uuid NOT NULL,
                "headline" text NOT NULL,
                "contact_email" text NOT NULL,
                "opening_hours" jsonb NOT NULL,
                "collection_enabled" boolean NOT NULL,
                "delivery_enabled" boolean NOT NULL,
                "collection_days" integer NOT NULL,
                "terms" text NOT NULL,
                "privacy" text NOT NULL,
                CONSTRAINT "PK_db2197a346a11e1a8ccfee76c97" PRIMARY KEY ("shop_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "web_order_line" (
                "web_order_id" uuid NOT NULL,
                "title_id" uuid NOT NULL,
                "title" text NOT NULL,
                "author" text NOT NULL,
                "qty" integer NOT NULL,
                "unit_price" integer NOT NULL,
                "tax_rate_pct" numeric(6, 3) NOT NULL,
                CONSTRAINT "CHK_ccd833783fe06241e979d51638" CHECK (
                    qty > 0
                    AND unit_price >= 0
                ),
                CONSTRAINT "PK_15bf60590f38cea50af0fa14598" PRIMARY KEY ("web_order_id", "title_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "web_order" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "number" integer NOT NULL,
                "token" text NOT NULL,
                "confirmation_token_hash" text,
                "shopper_name" text NOT NULL,
                "shopper_email" text NOT NULL,
                "shopper_phone" text NOT NULL DEFAULT '',
                "note" text NOT NULL DEFAULT '',
                "fulfilment" text NOT NULL,
                "address" text,
                "payment_method" text NOT NULL,
                "status" text NOT NULL,
                "shipping_fee" integer NOT NULL,
                "shipping_tax_rate_pct" numeric(6, 3) NOT NULL,
                "total" integer NOT NULL,
                "payment_ref" text,
                "payment_warning" text,
                "tracking" text,
                "cancel_reason" text,
                "cancel_note" text NOT NULL DEFAULT '',
                "sale_id" uuid,
                "collect_by" TIMESTAMP(3) WITH TIME ZONE,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_3bc2194fb4623bebca4b84f75ff" UNIQUE ("token"),
                CONSTRAINT "UQ_5bd07c6b6c527a1ea8d42df663b" UNIQUE ("shop_id", "number"),
                CONSTRAINT "UQ_fbc9147199f12aa5e34187717f8" UNIQUE ("shop_id", "client_id"),
                CONSTRAINT "CHK_10d1ae27fae87a56d54b758fca" CHECK (
                    fulfilment = 'collect'
                    OR (
                        address IS NOT NULL
                        AND payment_method = 'online'
                    )
                ),
                CONSTRAINT "CHK_176f9695ec14f54a9fe15a3733" CHECK (
                    cancel_reason IN (
                        'shop',
                        'shopper',
                        'expired',
                        'outOfStock',
                        'notCollected'
                    )
                ),
                CONSTRAINT "CHK_005380a3055f98ba722810b46b" CHECK (payment_method IN ('online', 'till')),
                CONSTRAINT "CHK_4df353dc065804e76a56ebd7a6" CHECK (fulfilment IN ('collect', 'ship')),
                CONSTRAINT "CHK_40ca675da9ef461167e3883223" CHECK (
                    status IN (
                        'new',
                        'paid',
                        'picking',
                        'ready',
                        'shipped',
                        'collected',
                        'cancelled'
                    )
                ),
                CONSTRAINT "PK_fe7b232da4ae7a2af06bf547b1f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_55133ece7e0905682857e9373a" ON "web_order" ("status", "shop_id", "number")
        `);
    await queryRunner.query(`
            CREATE TABLE "online_payment" (
                "id" text NOT NULL,
                "web_order_id" uuid NOT NULL,
                "attempt_no" integer NOT NULL,
                "currency" text NOT NULL,
                "status" text NOT NULL,
                "payment_id" uuid,
                "next_check_at" TIMESTAMP(3) WITH TIME ZONE,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_358ddb6f564100b118d8e9afac0" UNIQUE ("payment_id"),
                CONSTRAINT "UQ_87bad7f944f54a82545e7055f96" UNIQUE ("web_order_id", "attempt_no"),
                CONSTRAINT "CHK_b5fc19fd5ba3dfb87d257bbc37" CHECK (
                    status IN (
                        'unpaid',
                        'processing',
                        'succeeded',
                        'failed',
                        'review'
                    )
                ),
                CONSTRAINT "PK_58de638282c4b5ae75d3f0a4536" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8e0b8a2acd27b98c7cdd9c9502" ON "online_payment" ("next_check_at")
            WHERE next_check_at IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "online_refund" (
                "id" uuid NOT NULL,
                "web_order_id" uuid NOT NULL,
                "online_payment_id" text NOT NULL,
                "gateway_refund_id" text NOT NULL,
                "amount" integer NOT NULL,
                "status" text NOT NULL,
                "error_message" text,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_059953c64c490f245c0646a62df" UNIQUE ("gateway_refund_id"),
                CONSTRAINT "CHK_172d6a846be88fdaa104e7ecc0" CHECK (
                    status IN ('pending', 'succeeded', 'failed', 'review')
                ),
                CONSTRAINT "PK_b0949d58649a98e5fd810ff7c93" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a1c76c52ab666a78b571fedfbc" ON "online_refund" ("web_order_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_37de8adec5c9cb07c2cf6eca8a" ON "online_refund" ("status")
            WHERE status <> 'succeeded'
        `);
    await queryRunner.query(`
            ALTER TABLE "website_settings"
            ADD CONSTRAINT "FK_db2197a346a11e1a8ccfee76c97" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order_line"
            ADD CONSTRAINT "FK_b93a42f1589a74919705978495b" FOREIGN KEY ("web_order_id") REFERENCES "web_order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order_line"
            ADD CONSTRAINT "FK_aa281c7842deb935c92e9a663b3" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order"
            ADD CONSTRAINT "FK_6b09b7e92d51134656c2ec8b659" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order"
            ADD CONSTRAINT "FK_16136bfa01e8e1842fbde7b1037" FOREIGN KEY ("sale_id") REFERENCES "sale"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "online_payment"
            ADD CONSTRAINT "FK_4a8be5fbd4fc3447ab29e03d9d5" FOREIGN KEY ("web_order_id") REFERENCES "web_order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "online_payment"
            ADD CONSTRAINT "FK_358ddb6f564100b118d8e9afac0" FOREIGN KEY ("payment_id") REFERENCES "payment"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "online_refund"
            ADD CONSTRAINT "FK_b0949d58649a98e5fd810ff7c93" FOREIGN KEY ("id") REFERENCES "payment"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "online_refund"
            ADD CONSTRAINT "FK_a1c76c52ab666a78b571fedfbc8" FOREIGN KEY ("web_order_id") REFERENCES "web_order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "online_refund"
            ADD CONSTRAINT "FK_7d9d5d2b767658da38bf2f6b2e7" FOREIGN KEY ("online_payment_id") REFERENCES "online_payment"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "online_refund" DROP CONSTRAINT "FK_7d9d5d2b767658da38bf2f6b2e7"
        `);
    await queryRunner.query(`
            ALTER TABLE "online_refund" DROP CONSTRAINT "FK_a1c76c52ab666a78b571fedfbc8"
        `);
    await queryRunner.query(`
            ALTER TABLE "online_refund" DROP CONSTRAINT "FK_b0949d58649a98e5fd810ff7c93"
        `);
    await queryRunner.query(`
            ALTER TABLE "online_payment" DROP CONSTRAINT "FK_358ddb6f564100b118d8e9afac0"
        `);
    await queryRunner.query(`
            ALTER TABLE "online_payment" DROP CONSTRAINT "FK_4a8be5fbd4fc3447ab29e03d9d5"
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order" DROP CONSTRAINT "FK_16136bfa01e8e1842fbde7b1037"
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order" DROP CONSTRAINT "FK_6b09b7e92d51134656c2ec8b659"
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order_line" DROP CONSTRAINT "FK_aa281c7842deb935c92e9a663b3"
        `);
    await queryRunner.query(`
            ALTER TABLE "web_order_line" DROP CONSTRAINT "FK_b93a42f1589a74919705978495b"
        `);
    await queryRunner.query(`
            ALTER TABLE "website_settings" DROP CONSTRAINT "FK_db2197a346a11e1a8ccfee76c97"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_37de8adec5c9cb07c2cf6eca8a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a1c76c52ab666a78b571fedfbc"
        `);
    await queryRunner.query(`
            DROP TABLE "online_refund"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8e0b8a2acd27b98c7cdd9c9502"
        `);
    await queryRunner.query(`
            DROP TABLE "online_payment"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_55133ece7e0905682857e9373a"
        `);
    await queryRunner.query(`
            DROP TABLE "web_order"
        `);
    await queryRunner.query(`
            DROP TABLE "web_order_line"
        `);
    await queryRunner.query(`
            DROP TABLE "website_settings"
        `);
  }
}
