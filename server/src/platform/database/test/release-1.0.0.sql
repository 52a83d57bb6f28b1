-- The rows that release 1.0.0 wrote for one member, from pg_dump. release-1.0.0.json has what it answered.
INSERT INTO public.members (id, auth_user_id, email, month_start_day, wallpaper_key, review_sharing, review_consent_at, review_id, card_hash, card_reference, card_number_masked, card_linked_at, created_at) VALUES
	('43320ed9-d192-44c1-b4e7-21e530420fd8', '7f415d582e63463207ff', 'e3925334-8e1f-4902-aa61-155b4dadc402@example.com', 25, 'sakura', true, '2027-01-07 23:42:57.067+00', '714ae921-cc22-4aa6-9bfd-991960675936', '84ee8efd9122a26698c54c76147a7fe65adfb22d0b7434be50764f3f888f5b1a', 'card-0a89e81c9f12593ba3cb', '**** **** **** 4385', '2027-01-07 23:42:57.031+00', '2027-01-07 23:42:56.985626+00');
INSERT INTO public.imports (id, member_id, file_name, entry_count, row_count, created_at) VALUES
	('0d77aef4-e47b-40b8-acc3-01b97f254c0b', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'zaim.csv', 1, 1, '2027-03-10 03:00:00.748+00');
INSERT INTO public.categories (id, member_id, kind, name, icon, colour, sort_order, hidden, starter_key, renamed, import_id) VALUES
	('65d09c9b-6445-46e0-9fb1-484bcce84918', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '食費', 'basket', 1, 0, false, 'food', false, NULL),
	('1dc8c5ed-cb9c-4890-bd21-b1b9c3d454e3', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '外食', 'restaurant', 2, 1, false, 'dining', false, NULL),
	('faeaae65-624e-4d5c-bfa8-1aa3c2ec61c2', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '日用品', 'cart', 3, 2, false, 'household', false, NULL),
	('eb45e904-fbbe-4d63-a9e3-024d1dfec94b', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '交通費', 'train', 4, 3, false, 'transport', false, NULL),
	('63da29c3-65db-4b2a-9d05-14e1835391dd', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '健康・医療', 'medkit', 5, 4, false, 'health', false, NULL),
	('604b70ff-b914-426e-b1d6-657be4685fa7', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '衣服・美容', 'shirt', 6, 5, false, 'clothing', false, NULL),
	('8eccd1ed-f51f-46fb-ae85-e47c7e2227aa', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '趣味・娯楽', 'game-controller', 7, 6, false, 'leisure', false, NULL),
	('d9f2ef77-ad04-4331-9180-6a2f601982f3', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '交際費', 'gift', 8, 7, false, 'social', false, NULL),
	('1c57e8ae-8200-4994-85cb-12c43f79b0c2', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '教養・教育', 'school', 9, 8, false, 'education', false, NULL),
	('432262a6-69a9-4549-abbb-88727945481c', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '住まい', 'home', 10, 9, false, 'housing', false, NULL),
	('4228f26f-1636-44fa-a88f-6fbdcd450ae7', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '水道・光熱費', 'flash', 11, 10, false, 'utilities', false, NULL),
	('98e93b95-213e-4c68-94b5-f2748cad8e2a', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '通信費', 'phone-portrait', 12, 11, false, 'phone', false, NULL),
	('e3bcb50f-f488-4bd8-9328-7486a842fb9a', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', '未分類', 'help-circle', 0, 12, false, 'uncategorised', false, NULL),
	('8784f921-28cf-43c9-bd34-b5f4f1bd4a9f', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'income', '給与', 'briefcase', 1, 0, false, 'salary', false, NULL),
	('241428d8-eec6-49fb-a5db-5dbad36b8f31', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'income', '賞与', 'sparkles', 2, 1, false, 'bonus', false, NULL),
	('af9cc086-4209-4e17-93b2-748ade3ee1f3', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'income', '臨時収入', 'wallet', 3, 2, false, 'otherIncome', false, NULL),
	('c50329cd-a384-4704-9099-2bf4b5cbe0be', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'income', '未分類', 'help-circle', 0, 3, false, 'uncategorised', false, NULL),
	('319939d1-104b-4897-b894-0388ff0949fd', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', 'ねこ', 'paw', 13, 13, false, NULL, false, NULL);
INSERT INTO public.budgets (id, member_id, category_id, amount_yen) VALUES
	('2151d51b-1400-4cde-9a26-e76ebcef1631', '43320ed9-d192-44c1-b4e7-21e530420fd8', NULL, 200000),
	('3a024a94-b0dd-412d-b1b5-09c8d2eeb87b', '43320ed9-d192-44c1-b4e7-21e530420fd8', '319939d1-104b-4897-b894-0388ff0949fd', 5000);
INSERT INTO public.corrections (member_id, subject, key, name, category_id, turn) VALUES
	('43320ed9-d192-44c1-b4e7-21e530420fd8', 'store', '0312345678', 'ライフ', NULL, 1),
	('43320ed9-d192-44c1-b4e7-21e530420fd8', 'item', 'えき', 'えさ', '319939d1-104b-4897-b894-0388ff0949fd', 2);
INSERT INTO public.counted_days (card_hash, day, member_id) VALUES
	('84ee8efd9122a26698c54c76147a7fe65adfb22d0b7434be50764f3f888f5b1a', '2027-03-10', '43320ed9-d192-44c1-b4e7-21e530420fd8');
INSERT INTO public.photos (key, member_id, image_hash, attached, uploaded_at) VALUES
	('b6f836b5-084d-447d-aaa3-aa490bd55fd0', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'afb16c75a6acacbaf57aaf897989b0bd288c2f66aad9e8e13894903ff77817ca', true, '2027-01-07 23:42:57.133+00');
INSERT INTO public.recurring_rules (id, member_id, kind, amount_yen, category_id, store_name, memo, day_of_month, start_month, end_month, next_date) VALUES
	('5334aa67-9276-4a80-bb0a-5d7172086318', '43320ed9-d192-44c1-b4e7-21e530420fd8', 'expense', 80000, '65d09c9b-6445-46e0-9fb1-484bcce84918', NULL, '家賃', 1, '2027-02', NULL, '2027-04-01');
INSERT INTO public.entries (id, member_id, version, date, registered_at, updated_at, total_yen, refund, kind, source, folded_text, folded_heading, folded_items, booked_yen, store_name, memo, category_id, receipt_image_key, recurring_id, import_id, point_outcome) VALUES
	('8eb94b0b-9a04-4443-8f38-484e8da0a365', '43320ed9-d192-44c1-b4e7-21e530420fd8', 2, '2027-03-10', '2027-03-10 03:00:00.51+00', '2027-03-10 03:00:00.566+00', 698, false, 'expense', 'receipt', 'セブン-イレブン

牛乳
エサ', 'セブン-イレブン
', '{牛乳,エサ}', '{198,500}', 'セブン-イレブン', '', '65d09c9b-6445-46e0-9fb1-484bcce84918', 'b6f836b5-084d-447d-aaa3-aa490bd55fd0', NULL, NULL, '{"awards": [{"id": "0c31d736-4310-4c24-a2a1-1f7ad0a50d93", "type": "registration", "points": 1, "entryId": "8eb94b0b-9a04-4443-8f38-484e8da0a365", "monthKey": "2027-03", "tierDays": null, "awardDate": "2027-03-10"}], "result": "earned", "nextBonusDays": 10, "firstEarningDay": 5, "nextBonusPoints": 5, "registrationDays": 1}'),
	('4123b6c6-daf8-4541-a7dc-204fa8236b56', '43320ed9-d192-44c1-b4e7-21e530420fd8', 1, '2027-03-01', '2027-03-10 03:00:00.633+00', '2027-03-10 03:00:00.633+00', 80000, false, 'expense', 'manual', '
家賃', '
家賃', '{}', '{}', NULL, '家賃', '65d09c9b-6445-46e0-9fb1-484bcce84918', NULL, '5334aa67-9276-4a80-bb0a-5d7172086318', NULL, NULL),
	('fa0f8ebe-f538-4c35-b841-82118ff79f43', '43320ed9-d192-44c1-b4e7-21e530420fd8', 1, '2020-05-05', '2027-03-10 03:00:00.769+00', '2027-03-10 03:00:00.769+00', 500, false, 'expense', 'manual', '
', '
', '{}', '{}', NULL, '', '65d09c9b-6445-46e0-9fb1-484bcce84918', NULL, NULL, '0d77aef4-e47b-40b8-acc3-01b97f254c0b', NULL);
INSERT INTO public.entry_edits (entry_id, operation_id, version, updated_at) VALUES
	('8eb94b0b-9a04-4443-8f38-484e8da0a365', '960f4838-bcd8-4e0e-b5c4-d25e9e4d8081', 2, '2027-03-10 03:00:00.566+00');
INSERT INTO public.imported_rows (member_id, row_key, import_id) VALUES
	('43320ed9-d192-44c1-b4e7-21e530420fd8', 'row-1', '0d77aef4-e47b-40b8-acc3-01b97f254c0b');
INSERT INTO public.line_items (entry_id, "position", id, member_id, category_id, quantity, unit_price_yen, role, name, name_source, barcode, tax_rate, ocr_confidence, parent_line_id) VALUES
	('8eb94b0b-9a04-4443-8f38-484e8da0a365', 1, 'ffbbf016-04bb-4325-884b-4f117d7ee154', '43320ed9-d192-44c1-b4e7-21e530420fd8', '65d09c9b-6445-46e0-9fb1-484bcce84918', 1, 198, 'item', '牛乳', 'ocr', '4901234567894', 8, 0.9, NULL),
	('8eb94b0b-9a04-4443-8f38-484e8da0a365', 2, '9b398198-371e-4b7e-ac83-7c934c00073b', '43320ed9-d192-44c1-b4e7-21e530420fd8', '319939d1-104b-4897-b894-0388ff0949fd', 1, 500, 'item', 'えさ', 'ocr', NULL, NULL, NULL, NULL);
INSERT INTO public.occurrences (recurring_id, month_key) VALUES
	('5334aa67-9276-4a80-bb0a-5d7172086318', '2027-02'),
	('5334aa67-9276-4a80-bb0a-5d7172086318', '2027-03');
INSERT INTO public.point_awards (id, member_id, card_hash, card_reference, type, points, award_date, month_key, tier_days, entry_id, credited_at) VALUES
	('0c31d736-4310-4c24-a2a1-1f7ad0a50d93', '43320ed9-d192-44c1-b4e7-21e530420fd8', '84ee8efd9122a26698c54c76147a7fe65adfb22d0b7434be50764f3f888f5b1a', 'card-0a89e81c9f12593ba3cb', 'registration', 1, '2027-03-10', '2027-03', NULL, '8eb94b0b-9a04-4443-8f38-484e8da0a365', NULL);
INSERT INTO public.receipt_fingerprints (digest) VALUES
	('\x57f1640d52bc3fdf0eadd4da0db186944228360d09e7c0038ddcc37367908676');
INSERT INTO public.review_shares (id, entry_id, line_item_id, status) VALUES
	('f4122c20-bebf-4381-b683-3d90038f8b7c', '8eb94b0b-9a04-4443-8f38-484e8da0a365', 'ffbbf016-04bb-4325-884b-4f117d7ee154', 'pending');
INSERT INTO public.sessions (id, member_id, generation, refreshed_at) VALUES
	('101f6811-3eb8-4519-8a15-33302fd6ce5d', '43320ed9-d192-44c1-b4e7-21e530420fd8', 1, '2027-01-07 23:42:56.985626+00');
INSERT INTO public.tombstones (member_id, entry_id) VALUES
	('43320ed9-d192-44c1-b4e7-21e530420fd8', 'dae18893-fd64-44c6-a35c-42abcc9e4be7'),
	('43320ed9-d192-44c1-b4e7-21e530420fd8', '2084cf99-99b6-4e98-8810-c5e74cecfa9d'),
	('43320ed9-d192-44c1-b4e7-21e530420fd8', '158fa163-f88e-4968-a1c3-595f856aa5ad');
SELECT pg_catalog.setval('public.corrections_turn_seq', 2, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 3, true);
