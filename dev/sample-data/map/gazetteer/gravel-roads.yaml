# A route lists landmarks in order, separated by commas.
- ref: H2-2
  name: Voortrekker Road
  route: >-
    H2-2/S114, Afsaal, Voortrekker waterhole, Komapiti, Hukweni crossing, H2-2/S14, Pretoriuskop,
    H1-1/S14
- ref: H5
  name: Randspruit Road
  route: H4-2/H5, H5/S108, H5/S102, H5/S114
- ref: H15
  name: Giriyondo Road
  route: Malopenyana, Makhadzi, Giriyondo Gate
- ref: S3
  route: Numbi Gate, S3/S7, S1/S3, Mtshawu S3 crossing, Lisbon Weir, S3/S4, Paul Kruger Gate
- ref: S4
  route: S1/S4, S3/S4
- ref: S7
  route: H1-1/S7, S7/S10, S3/S7
- ref: S12
  name: Girivana Loop
  route: H7/S12, S12/S40
- ref: S14
  name: Fayi Loop
  route: H2-2/S14, S8/S14, H1-1/S7
- ref: S21
  name: N'watimhiri Road
  route: S21/S112, N'watimhiri S21 crossing, Mhlupheka S21 crossing, H4-1/S21
- ref: S22
  route: S22/S112, Stevenson Hamilton, S22/S114
- ref: S23
  name: Biyamiti Loop
  route: Biyamiti Weir, S23/S113, S23/S114
- ref: S25
  name: Crocodile River Road
  route: S25/S114, S25/S119, Lwakahle crossing, S25/S139, S25/S26, S25/S27, H4-2/S25
- ref: S26
  name: Bume Road
  route: S25/S26, S26/S108, S26/S102, Matimasweu S26 crossing, S23/S114
- ref: S27
  route: S25/S27, Hippo Pool
- ref: S28
  name: Nhlowa Road
  route: H4-2/S28, S28/S107, S28/S137, H4-2/S28 north
- ref: S29
  name: Mlondozi Road
  route: H10/S29, S29/S122, H10/S29 north, S30/S128
- ref: S30
  name: Salitje Road
  route: S30/S128, Kwagamakhulu crossing, N'watindlopfu crossing, H12/S30
- ref: S32
  route: H10/S32, Orpen Dam, S32/S35
- ref: S33
  name: Vutomi Road
  route: S33/S36, Vutomi S33 crossing, H1-3/S33
- ref: S34
  name: Munywini Road
  route: Tshokwane, S34/S36
- ref: S35
  name: Lindanda Road
  route: H1-3/S35, S32/S35, S35/S37
- ref: S36
  name: Nhlanguleni Road
  route: >-
    H1-2/S36, Manzimhlophe, S34/S36, S33/S36, Nhlanguleni, S36/S125, S36/S145, Shimangwaneni,
    Muzandzeni, S36/S126, Nsemani S36 crossing, H7/S36
- ref: S37
  name: Trichardt Road
  route: H1-3/S33, S35/S37, Makongolweni crossing, Sweni hide, H6/S37
- ref: S39
  name: Timbavati Road
  route: >-
    H7/S36, Girivana, Leeubron, Sand Spruit crossing, Timbavati picnic site, Ratel Pan hide,
    Roodewal, H1-4/S39
- ref: S40
  route: H7/S40, S12/S40, Timbavati picnic site
- ref: S41
  name: Gudzani Road
  route: H6/S37, Gudzani confluence, S41/S100, Mbatsane crossing, S41/S90
- ref: S42
  route: H11/S42, Lake Panic hide
- ref: S44
  route: H8/S44, Olifants lookout, S44/S93, S44/S46
- ref: S46
  route: H1-5/S46, S46/S94, S44/S46, Mpfuleni crossing, S46/S94 north, Letaba
- ref: S47
  route: S47/S131, Mahundzi S47 crossing, Nwanedzi S47 crossing, Mingerhout, H1-6/S47
- ref: S49
  route: H1-6/S142, Mooiplaas waterhole, S49/S50
- ref: S50
  route: >-
    H1-6/H14, S49/S50, S50/S143, Shibavantsengele, Ntshivana crossing, Nyawutsi hide, Dzombo
    crossing, Kanniedood hide, S50/S134, Shingwedzi
- ref: S51
  route: H9/H14, Sable hide, Masorini
- ref: S52
  name: Red Rocks Loop
  route: Rooibosrand Dam, Bateleur, Tshanga crossing, Red Rocks, H1-6/S52 south
- ref: S52
  name: Red Rocks Loop
  route: Red Rocks, Red Rocks causeway, Shipirivirhi, Shingwedzi causeway, H1-6/S52 north
- ref: S56
  name: Mphongolo Loop
  route: H1-7/S56, N'warihlangari, S56/S57, Babalala
- ref: S57
  route: H1-7/S57, S56/S57, Sirheni
- ref: S58
  route: Dzundwini, H13-1/S58
- ref: S59
  route: H1-8/S59, S59/S60
- ref: S60
  route: H13-1/H13-2, S59/S60, S60/S61, H1-8/S60
- ref: S61
  route: S60/S61, Klopper Fontein, H1-8/S61
- ref: S62
  route: H1-6/S62, Makhadzi crossing, Longwe
- ref: S63
  route: H1-8/S63, Pafuri picnic site, Crooks' Corner lookout, Pafuri Border Camp
- ref: S64
  route: H1-8/S64, Thulamela
- ref: S65
  name: Waterhole Road
  route: H1-1/S65, Mathekenyane S65 crossing, S1/S65
- ref: S68
  route: S29/S122, Mlondozi
- ref: S82
  name: Mativuhlungu Loop
  route: H4-2/S82, Mativuhlungu crossing, Lower Sabie
- ref: S89
  name: Ngotso Road
  route: H1-4/S39, S145/S147, S89/S90
- ref: S90
  name: Old Main Road
  route: >-
    H1-4/S90, Mavumbaye S90 crossing, S41/S90, Bangu, Xipembana S90 crossing, S89/S90, S91/S92
- ref: S91
  route: Balule, S91/S92, H1-5/S91
- ref: S92
  route: S91/S92, H8/S92
- ref: S93
  route: H8/S44, S44/S93
- ref: S96
  route: H9/S96, S96/S131
- ref: S99
  name: Mahonie Loop
  route: H13-2/S99, Matukwala Dam, Witsand, Maritube, H13-2/S99
- ref: S100
  name: N'wanetsi River Road
  route: H1-3/H7, Shibotwana, S41/S100
- ref: S102
  route: S26/S102, Mpondo, H5/S102
- ref: S106
  route: H7/S106 west, Rabelais' Hut, H7/S106 east
- ref: S107
  route: Nhlanganzwani, S28/S107
- ref: S108
  route: S26/S108, H5/S108
- ref: S110
  name: Matjulu Loop
  route: Berg-en-Dal, Matjulu, S110/S120, H3/S114
- ref: S112
  route: H3/S112, S22/S112, S21/S112
- ref: S113
  route: S23/S113, H3/S113
- ref: S114
  route: >-
    H3/S114, S114/S121, S25/S114, S114/S118, H2-2/S114, Biyamiti Weir, S23/S114, H5/S114, S21/S112,
    Stevenson Hamilton, S22/S114, H1-1/S114
- ref: S118
  name: Mlambane Road
  route: S114/S118, Ampie, H3/S118
- ref: S119
  name: Mlambane Loop
  route: S25/S119, Gardenia hide, S114/S118
- ref: S120
  name: Steilberg Road
  route: S110/S120, H3/S120
- ref: S121
  name: Timfenheni Loop
  route: S114/S121, H3/S120
- ref: S122
  name: Muntshe Loop
  route: S29/S122, Mnondozi S122 crossing, H10/S122
- ref: S125
  route: H1-3/S125, S36/S125
- ref: S126
  name: Sweni Road
  route: Sweni Bridge, Welverdiend, Muzandzeni
- ref: S127
  route: H1-4/S127, Timbavati picnic site
- ref: S128
  name: Old Tshokwane Road
  route: H10/S29, S30/S128, S128/S129, H10/S128
- ref: S129
  route: S128/S129, H10/S129
- ref: S130
  name: Gomondwane Loop
  route: H4-2/S130, S130/S137, H4-2/S130 north
- ref: S131
  route: >-
    H9/S131, Ngwenyeni S131 crossing, Ngwenyeni, H14/S131, S131/S133, S131/S132, N'wanetsi Letaba,
    S96/S131, S47/S131, H9/S131 east
- ref: S132
  route: H9/S132, Nwanedzi S132 crossing, S131/S132
- ref: S133
  route: S131/S133, H14/S133
- ref: S134
  route: S50/S134, Mashagadzi
- ref: S136
  route: H14/S136, Boulders, S136/S142
- ref: S137
  route: S28/S137, Shimangwana S137 crossing, S130/S137
- ref: S139
  name: Biyamiti Road
  route: S25/S139, Biyamiti hide, Biyamiti Weir
- ref: S140
  route: Rabelais' Hut, Kolwana crossing, N'waswitsontso S140 crossing, S140/S145, Talamati
- ref: S141
  route: H14/S141, Shimuwini
- ref: S142
  name: Shongololo Loop
  route: H1-6/S142, S136/S142, Twanana, Ntomeni Pan, N'wambu
- ref: S143
  name: Tropic of Capricorn Loop
  route: S50/S143, S143/S144
- ref: S144
  name: Old Main Road
  route: H1-6/S144 south, S143/S144, Dzombo S144 crossing, H1-6/S144 north
- ref: S145
  route: S140/S145, S36/S145
- ref: S146
  route: Stapelkop Dam, Shabarumbe S146 crossing, S136/S142
- ref: S147
  route: H1-4/S147, S145/S147
