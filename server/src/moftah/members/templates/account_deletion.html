<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Moftah account · حذف حسابك في مفتاح</title>
    <style>
      body { max-width: 640px; margin: auto; padding: 8px 16px 32px; background: #f8fafc; color: #1e293b; font: 16px/1.6 system-ui, Tahoma, sans-serif; }
      header { display: flex; align-items: center; justify-content: space-between; }
      header strong { color: #1e40af; font-size: 20px; }
      header a { padding: 10px 0; }
      article { margin-top: 16px; padding: 12px 20px; border: 1px solid #e2e8f0; border-radius: 12px; background: #ffffff; }
      h1 { margin: 8px 0; font-size: 22px; }
      h2 { margin: 24px 0 4px; font-size: 17px; }
      p, ol, ul { margin: 4px 0 8px; }
      ol, ul { padding-inline-start: 24px; }
      a { color: #1e40af; }
      .contact { display: flex; flex-wrap: wrap; gap: 8px; }
      .contact a { padding: 10px 16px; border-radius: 12px; background: #eff6ff; font-weight: 600; text-decoration: none; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <main>
      <article id="en">
        <header><strong>Moftah</strong><a href="#ar" lang="ar">العربية</a></header>
        <h1>Delete your account</h1>
        <p>The network team completes each request. It can't be undone, so collect any unpaid commission first.</p>
        <h2>In the app</h2>
        <ol>
          <li>Open <b>Profile</b>.</li>
          <li>Choose <b>Delete account</b>.</li>
          <li>Tap <b>Request deletion</b> and confirm.</li>
        </ol>
        <h2>Without the app</h2>
        <p>Contact the network team from the email address or mobile number of your account, and ask for it to be deleted.</p>
        {% include "support_contact.html" %}
        <h2>What happens to your data</h2>
        <ul>
          <li><b>Erased:</b> your details, ID photo, logo, leads, notes and quotes.</li>
          <li><b>Closed:</b> your open CILs, co-broke offers and upcoming visits.</li>
          <li><b>Kept as financial records:</b> your deals and payouts, without your name.</li>
        </ul>
        <p>If your application to join was rejected, it is erased with your ID photo {{ rejection_retention_days }} days later. You don't need to ask.</p>
      </article>
      <article id="ar" lang="ar" dir="rtl">
        <header><strong>مفتاح</strong><a href="#en" lang="en">English</a></header>
        <h1>حذف حسابك</h1>
        <p>يتولى فريق الشبكة تنفيذ كل طلب. لا يمكن التراجع بعد الحذف، فتأكد أولًا من استلام أي عمولة مستحقة.</p>
        <h2>من التطبيق</h2>
        <ol>
          <li>افتح <b>حسابي</b>.</li>
          <li>اختر <b>حذف الحساب</b>.</li>
          <li>اضغط <b>طلب حذف الحساب</b> ثم أكّد الطلب.</li>
        </ol>
        <h2>بدون التطبيق</h2>
        <p>تواصل مع فريق الشبكة من البريد الإلكتروني أو رقم الموبايل المسجّل في حسابك، واطلب حذفه.</p>
        {% include "support_contact.html" %}
        <h2>ماذا يحدث لبياناتك</h2>
        <ul>
          <li><b>يُحذف نهائيًا:</b> بياناتك وصورة البطاقة والشعار والعملاء والملاحظات وعروض الأسعار.</li>
          <li><b>يُغلق:</b> تسجيلات العملاء السارية وعروض التعاون والمعاينات القادمة.</li>
          <li><b>يُحفظ كسجلات مالية:</b> صفقاتك وعمولاتك، بدون اسمك.</li>
        </ul>
        <p>إذا رُفض طلب انضمامك، يُحذف تلقائيًا مع صورة البطاقة بعد {{ rejection_retention_days }} يومًا.</p>
      </article>
    </main>
  </body>
</html>
