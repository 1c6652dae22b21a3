from typing import NamedTuple

from django.core.mail import send_mail


class EmailText(NamedTuple):
    subject: str
    introduction: str
    notice: str


EMAIL_TEXTS = {
    "en": EmailText(
        "Your Deskspeak sign-in code",
        "Enter this code in Deskspeak to sign in:",
        "It expires in {minutes} minutes. If you didn't ask for it, you can ignore this email.",
    ),
    "vi": EmailText(
        "Mã đăng nhập Deskspeak của bạn",
        "Nhập mã này vào Deskspeak để đăng nhập:",
        "Mã hết hạn sau {minutes} phút. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.",
    ),
    "ja": EmailText(
        "Deskspeak のログインコード",
        "Deskspeak に次のコードを入力してログインしてください。",
        "コードの有効期限は{minutes}分です。お心当たりがない場合は、このメールを破棄してください。",
    ),
    "es": EmailText(
        "Tu código de acceso a Deskspeak",
        "Ingresa este código en Deskspeak para iniciar sesión:",
        "Vence en {minutes} minutos. Si no lo solicitaste, puedes ignorar este correo.",
    ),
    "pt": EmailText(
        "Seu código de acesso ao Deskspeak",
        "Digite este código no Deskspeak para entrar:",
        "Ele expira em {minutes} minutos. Se você não pediu o código, ignore este e-mail.",
    ),
    "th": EmailText(
        "รหัสเข้าสู่ระบบ Deskspeak ของคุณ",
        "กรอกรหัสนี้ใน Deskspeak เพื่อเข้าสู่ระบบ:",
        "รหัสจะหมดอายุใน {minutes} นาที หากคุณไม่ได้ขอรหัสนี้ ไม่ต้องดำเนินการใด ๆ",
    ),
    "id": EmailText(
        "Kode masuk Deskspeak Anda",
        "Masukkan kode ini di Deskspeak untuk masuk:",
        "Kode berlaku selama {minutes} menit. Jika Anda tidak memintanya, abaikan email ini.",
    ),
}


def send_code_email(*, email: str, code: str, language: str, lifetime_minutes: int) -> None:
    text = EMAIL_TEXTS[language]
    body = f"{text.introduction}\n\n{code}\n\n{text.notice.format(minutes=lifetime_minutes)}\n"
    send_mail(text.subject, body, from_email=None, recipient_list=[email])
